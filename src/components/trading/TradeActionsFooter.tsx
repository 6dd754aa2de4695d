import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { MockTradeDetail } from '../../api/generated';
import { Button, StickyFooter } from '../common';
import { useOpenFeedback } from '../feedback/useOpenFeedback';

export function TradeActionsFooter({ detail: { trade, feedbackId } }: { detail: MockTradeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFeedback = useOpenFeedback();
  if (trade.pnlUsdt === null) return null;
  return (
    <StickyFooter>
      <Button
        label={feedbackId ? t('feedback.openExisting') : t('feedback.reviewTrade')}
        icon={Sparkles}
        onPress={() =>
          feedbackId ? navigation.navigate('TradeFeedback', { feedbackId }) : openFeedback([trade.id])
        }
      />
    </StickyFooter>
  );
}
