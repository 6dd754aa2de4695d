import { millisecondsInDay } from 'date-fns/constants';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderSide } from '../../domain/trading/orderSize';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { refreshMarket, useIsQuoteStale, useQuoteAgeMs, type MarketCoin } from '../../store/market';
import { spacing } from '../../theme';
import { Banner, Button, showErrorToast } from '../common';

type OrderSubmitButtonProps = { coin: MarketCoin; side: OrderSide; isLoading: boolean; onPress: () => void };

/** Gives way to a refresh button while the quote is too old to trade on. */
export function OrderSubmitButton({ coin, side, ...buttonProps }: OrderSubmitButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRefreshing = useAppSelector((state) => state.marketRefresh.isPending);
  const isListStale = useIsQuoteStale();
  const isCoinStale = useIsQuoteStale(coin.id);
  const quoteAgeMs = useQuoteAgeMs(coin.id) ?? 0;
  // Offline, a refresh cannot help, and the submit button explains that in a toast.
  const isStale = useIsOnline() && isCoinStale;
  const isAtLastQuote = isStale && side === 'sell' && quoteAgeMs > millisecondsInDay;

  async function refreshQuote() {
    const error = await dispatch(refreshMarket());
    if (error) showErrorToast(error, t);
  }

  if (isStale && !isAtLastQuote) {
    return (
      <View style={styles.stack}>
        <Banner
          icon={ClockAlert}
          message={isListStale ? t('trading.order.staleQuote') : t('trading.order.noQuote')}
        />
        <Button
          label={t('trading.order.refresh')}
          icon={RefreshCw}
          variant="secondary"
          isLoading={isRefreshing}
          onPress={() => void refreshQuote()}
        />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {isAtLastQuote && <Banner icon={ClockAlert} message={t('trading.order.lastQuote')} />}
      <Button
        label={t(`trading.order.submit.${side}`, { symbol: coin.symbol })}
        variant={side === 'buy' ? 'positive' : 'negative'}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
