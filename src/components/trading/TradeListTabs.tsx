import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { useGetProgressQuery } from '../../store/api/progressApi';
import { spacing } from '../../theme';
import { Chip, TextButton, TextTabs } from '../common';
import { useOpenFeedback } from '../feedback/useOpenFeedback';

export type TradeListTab = 'open' | 'closed';

type TradeListTabsProps = {
  account: MockAccount;
  value: TradeListTab;
  onChange: (tab: TradeListTab) => void;
};

export function TradeListTabs({ account, value, onChange }: TradeListTabsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFeedback = useOpenFeedback();
  // closedTradeCount covers the trades that a review can: sold ones, archived or not. While unknown, the server decides.
  const canReview = useGetProgressQuery().data?.statistics.closedTradeCount !== 0;
  return (
    <View>
      <View style={[styles.row, styles.spread]}>
        <TextTabs
          options={[
            { value: 'open', label: t('trading.list.open', { positionCount: account.positions.length }) },
            { value: 'closed', label: t('trading.list.closed') },
          ]}
          value={value}
          onChange={onChange}
        />
        {canReview && (
          <TextButton label={t('feedback.reviewLatest')} icon={Sparkles} onPress={() => openFeedback()} />
        )}
      </View>
      {value === 'closed' && (
        <View style={styles.row}>
          {canReview && (
            <Chip
              label={t('feedback.past.title')}
              icon={NotebookText}
              onPress={() => navigation.navigate('FeedbackHistory')}
            />
          )}
          {account.resetCount > 0 && (
            <Chip
              label={t('trading.archive.title')}
              icon={Archive}
              onPress={() => navigation.navigate('ArchivedTrades')}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // Without room beside the tabs, the review link wraps above them rather than between them and their list.
  spread: { flexWrap: 'wrap-reverse', justifyContent: 'space-between' },
});
