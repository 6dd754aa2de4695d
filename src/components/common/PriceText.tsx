import type { OptionalNumeric } from '../../i18n/digits';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText, type AppTextProps } from './AppText';
import { usePriceFlash } from './usePriceFlash';

type PriceTextProps = Omit<AppTextProps, 'children'> & {
  coinId: string;
  priceUsd: OptionalNumeric;
  /** Mock trading stays in USDT; any other price is shown in the display currency. */
  currency?: 'USDT';
};

/** A live price that flashes in the direction of each change. */
export function PriceText({ coinId, priceUsd, currency, color, ...textProps }: PriceTextProps) {
  const { formatConvertedPrice, formatUsdtPrice } = useFormatters();
  const flashColor = usePriceFlash(coinId, Number(priceUsd?.toString()));
  return (
    <AppText isNumeric color={flashColor ?? color} {...textProps}>
      {currency === 'USDT' ? formatUsdtPrice(priceUsd) : formatConvertedPrice(priceUsd)}
    </AppText>
  );
}
