import type { OptionalNumeric } from '../../i18n/digits';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText, type AppTextProps } from './AppText';
import { usePriceFlash } from './usePriceFlash';

type PriceTextProps = Omit<AppTextProps, 'children'> & {
  coinId: string;
  priceUsd: OptionalNumeric;
  currency?: 'USD' | 'USDT';
};

/** A live price that flashes in the direction of each change. */
export function PriceText({ coinId, priceUsd, currency = 'USD', color, ...textProps }: PriceTextProps) {
  const { formatUsdPrice, formatUsdtPrice } = useFormatters();
  const flashColor = usePriceFlash(coinId, Number(priceUsd?.toString()));
  return (
    <AppText isNumeric color={flashColor ?? color} {...textProps}>
      {currency === 'USD' ? formatUsdPrice(priceUsd) : formatUsdtPrice(priceUsd)}
    </AppText>
  );
}
