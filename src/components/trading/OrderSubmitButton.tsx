import { millisecondsInDay } from 'date-fns/constants';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderSide } from '../../domain/trading/orderSize';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { refreshMarket, useIsQuoteStale, useQuoteAgeMs, type MarketCoin } from '../../store/market';
import { spacing } from '../../theme';
import { Banner, Button, showErrorToast } from '../common';
import type { OrderPlacement } from './useOrderPlacement';

type OrderSubmitButtonProps = {
  coin: MarketCoin;
  side: OrderSide;
  label: string;
  placement: OrderPlacement;
  onPress: () => void;
};

/** Shows the order's refusal above the button, and is replaced by a refresh button while the quote is too old. */
export function OrderSubmitButton({ coin, side, label, placement, onPress }: OrderSubmitButtonProps) {
  const { t } = useTranslation();
  const { formatUsdtPrice } = useFormatters();
  const { failure } = placement;
  const price = formatUsdtPrice(coin.priceUsd);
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
      {failure?.type === 'refused' && (
        <Banner icon={CircleAlert} color="negative" message={failure.message} />
      )}
      {failure?.type === 'priceMoved' && (
        <Banner
          icon={CircleAlert}
          title={t('trading.order.priceMoved', { price })}
          message={t('trading.order.priceMovedDetail')}
        />
      )}
      <Button
        label={failure?.type === 'priceMoved' ? t(`trading.order.confirm.${side}`, { price }) : label}
        variant={side === 'buy' ? 'positive' : 'negative'}
        isLoading={placement.isPlacing}
        disabled={placement.isChecking}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
