import { useTranslation } from 'react-i18next';
import type { Counterfactual } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { MultiLineChart } from '../chart/MultiLineChart';
import { AppText, getChangeColor } from '../common';

const CHART_HEIGHT = 104;

/** The horizontal axis counts trades, so each exit takes the same width. */
const toPoints = (curveUsdt: number[]) => curveUsdt.map((value, index) => ({ timeMs: index, value }));

export function CounterfactualChart({ counterfactual }: { counterfactual: Counterfactual }) {
  const { t } = useTranslation();
  const { formatUsdtAmount } = useFormatters();
  const { rule, sentence, differenceText, differenceUsdt, assumption, actualCurveUsdt, curveUsdt } =
    counterfactual;
  const [textBefore, textAfter] = sentence.split(differenceText);
  // A red curve is too close to the gold one.
  const curveColor = Number(differenceUsdt) > 0 ? 'positive' : 'blue';

  return (
    <>
      <AppText color="textSecondary" testID="counterfactual">
        {textBefore}
        {textAfter !== undefined && (
          <AppText weight="semibold" color={getChangeColor(differenceUsdt)}>
            {differenceText}
          </AppText>
        )}
        {textAfter}
      </AppText>
      <MultiLineChart
        series={[
          { label: t('feedback.whatIf.actual'), color: 'accent', points: toPoints(actualCurveUsdt) },
          { label: t(`feedback.whatIf.${rule}`), color: curveColor, points: toPoints(curveUsdt) },
        ]}
        baselineValue={0}
        height={CHART_HEIGHT}
        legendPosition="bottom"
        accessibilityLabel={t('feedback.whatIf.summary', {
          actual: formatUsdtAmount(actualCurveUsdt.at(-1)),
          changed: formatUsdtAmount(curveUsdt.at(-1)),
        })}
      />
      {assumption !== null && (
        <AppText variant="bodySmall" color="textTertiary">
          {assumption}
        </AppText>
      )}
    </>
  );
}
