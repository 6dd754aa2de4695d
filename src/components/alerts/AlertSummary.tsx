import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AlertCondition } from '../../api/generated';
import { calculateDistancePct, isPastTarget } from '../../domain/alertTargets';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, Banner, Card, IconTile } from '../common';

type AlertSummaryProps = {
  symbol: string;
  condition: AlertCondition;
  /** The coin's price in the condition's currency. */
  price: string;
  /** Leaves out every comparison with `price`. */
  isStale: boolean;
};

/** States in one sentence when the alert will fire. */
export function AlertSummary({ symbol, condition, price, isStale }: AlertSummaryProps) {
  const { t } = useTranslation();
  const { formatExactCurrencyPrice, formatPercent } = useFormatters();
  const { direction, target, currency } = condition;
  const values = { symbol, price: formatExactCurrencyPrice(target, currency) };
  if (!isStale && isPastTarget(condition, price)) {
    return <Banner icon={TriangleAlert} message={t(`alerts.form.pastTarget.${direction}`, values)} />;
  }
  const distance = formatPercent(calculateDistancePct(target, price), 1);
  return (
    <Card style={styles.card}>
      <IconTile icon={BellRing} />
      <AppText color="textSecondary" style={styles.text}>
        {t(`alerts.form.${isStale ? 'staleSummary' : 'summary'}.${direction}`, { ...values, distance })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
