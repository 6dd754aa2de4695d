import { getChangeColor, ValueRow } from '../common';
import { usePnlFormatter } from './usePnlFormatter';

type PnlRowProps = {
  label: string;
  pnlUsdt: string | undefined;
  costUsdt: string;
  hasDivider?: boolean;
  testID?: string;
};

export function PnlRow({ pnlUsdt, costUsdt, ...rowProps }: PnlRowProps) {
  const formatPnl = usePnlFormatter();
  return <ValueRow value={formatPnl(pnlUsdt, costUsdt)} color={getChangeColor(pnlUsdt)} {...rowProps} />;
}
