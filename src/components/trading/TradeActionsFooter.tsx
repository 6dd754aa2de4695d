import { StackActions, useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MockTradeDetail } from '../../api/generated';
import { suggestExitPrice } from '../../domain/trading/exitAlert';
import { useCoin } from '../../store/market';
import { Button, StickyFooter, useIsNarrowLayout } from '../common';
import { useOpenFeedback } from '../feedback/useOpenFeedback';

export function TradeActionsFooter({ detail: { trade, feedbackId } }: { detail: MockTradeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFeedback = useOpenFeedback();
  const isNarrow = useIsNarrowLayout();
  const { coinId } = trade;
  const coin = useCoin(coinId);

  if (trade.status === 'open') {
    const target = coin && suggestExitPrice(coin.priceUsd);
    return (
      <StickyFooter style={styles.row}>
        <Button
          label={t('trading.position.exitAlert')}
          icon={isNarrow ? undefined : BellPlus}
          variant="secondary"
          onPress={() => navigation.navigate('AlertForm', { coinId, direction: 'below', target })}
          style={styles.action}
        />
        <Button
          label={t('common.sell')}
          variant="negative"
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('Tabs', { screen: 'Trade', params: { coinId, side: 'sell' } }),
            )
          }
          style={styles.action}
        />
      </StickyFooter>
    );
  }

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flexGrow: 1, flexShrink: 1 },
});
