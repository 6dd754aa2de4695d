import { useTranslation } from 'react-i18next';
import { USD_CONVERTER } from '../../domain/currency/currencyConverter';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../store/hooks';
import { useIsQuoteStale, useQuoteAgeMs, type MarketCoin } from '../../store/market';
import { AppText } from '../common';
import { getCoinChangeColor } from '../markets/getCoinChangeColor';

/** The 24-hour change and the age of the quote, which is highlighted once it is too old to trade on. */
export function QuoteAge({ coin }: { coin: MarketCoin }) {
  const { t } = useTranslation();
  const { formatDuration, formatSignedPercent } = useFormatters();
  const ageMs = useQuoteAgeMs(coin.id);
  const isStale = useIsQuoteStale(coin.id);
  const isLive = useIsOnline() && !isStale;
  if (ageMs === null) return null;

  return (
    <AppText
      variant="labelSmall"
      color={isLive ? 'textTertiary' : 'accent'}
      isNumeric
      testID={isLive ? 'live-quote-age' : 'stale-quote-age'}
    >
      <AppText variant="labelSmall" color={getCoinChangeColor(coin, USD_CONVERTER)} isNumeric>
        {formatSignedPercent(coin.change24hPct)}
      </AppText>
      {` · ${t('format.ago', { duration: formatDuration(ageMs, 1) })}`}
    </AppText>
  );
}
