import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetProgressQuery } from '../../store/api/progressApi';
import { spacing } from '../../theme';
import { Chip } from '../common';
import { useOpenFeedback } from '../feedback/useOpenFeedback';

export function ClosedTradeActions({ hasArchive }: { hasArchive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFeedback = useOpenFeedback();
  // closedTradeCount covers the trades that feedback can: sold ones, archived or not. While unknown, the server decides.
  const hasSoldTrade = useGetProgressQuery().data?.statistics.closedTradeCount !== 0;
  return (
    <View style={styles.row}>
      {hasSoldTrade && (
        <Chip label={t('feedback.reviewLatest')} icon={Sparkles} onPress={() => openFeedback()} />
      )}
      {hasArchive && (
        <Chip
          label={t('trading.archive.title')}
          icon={Archive}
          onPress={() => navigation.navigate('ArchivedTrades')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
