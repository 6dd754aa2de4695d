import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { LineChart } from '../chart/LineChart';
import { AppText, getChangeColor, Sheet, ValueRow } from '../common';
import type { AccountPerformance } from './useAccountPerformance';

const CHART_HEIGHT = 200;

type PerformanceSheetProps = {
  account: MockAccount;
  performance: AccountPerformance;
  isOpen: boolean;
  onClose: () => void;
};

export function PerformanceSheet({ account, performance, ...sheetProps }: PerformanceSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatSignedPercent, formatUsdtAmount } = useFormatters();
  const { valuation, points, comparison } = performance;
  const [firstPoint] = points;
  if (!firstPoint) return null;

  const initialCash = formatUsdtAmount(account.initialCashUsdt);
  const rows = [
    { label: t('trading.performance.account'), percent: valuation?.returnPct },
    { label: t('trading.performance.bitcoin'), percent: comparison?.bitcoinReturnPct },
    { label: t('trading.performance.difference'), percent: comparison?.differencePct },
  ];

  return (
    <Sheet title={t('trading.performance.title')} {...sheetProps}>
      <LineChart
        points={points}
        color={getChangeColor(valuation?.returnPct)}
        height={CHART_HEIGHT}
        formatValue={(value) => formatNumber(value, 2)}
        accessibilityLabel={t('trading.performance.summary', {
          first: initialCash,
          last: formatUsdtAmount(valuation?.equityUsdt),
        })}
        hasAxes
      />
      <View>
        {rows.map(({ label, percent }) => (
          <ValueRow
            key={label}
            label={label}
            value={formatSignedPercent(percent)}
            color={getChangeColor(percent)}
            hasDivider
          />
        ))}
      </View>
      <AppText variant="bodySmall" color="textTertiary">
        {t('trading.performance.explanation', { amount: initialCash, date: formatDate(firstPoint.timeMs) })}
      </AppText>
    </Sheet>
  );
}
