import { toDecimal, type OptionalNumeric } from '../../i18n/digits';
import { AppText, type AppTextProps } from './AppText';

/** Neutral when `value` is missing or rounds to zero at `decimals`, matching the sign that the formatters print. */
export function getChangeColor(
  value: OptionalNumeric,
  decimals = 2,
): 'positive' | 'negative' | 'textSecondary' {
  const rounded = toDecimal(value)?.round(decimals);
  if (!rounded || rounded.eq('0')) return 'textSecondary';
  return rounded.s > 0 ? 'positive' : 'negative';
}

type SignedTextProps = Omit<AppTextProps, 'color'> & { value: OptionalNumeric; decimals?: number };

/** Colors its already formatted `children` by the sign of `value`. */
export function SignedText({ value, decimals, ...textProps }: SignedTextProps) {
  return <AppText isNumeric weight="medium" color={getChangeColor(value, decimals)} {...textProps} />;
}
