import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AlertDirection } from '../../api/generated';
import { calculateDistancePct, isPastTarget } from '../../domain/alertTargets';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, Banner, Card, IconTile } from '../common';

type AlertSummaryProps = {
  coin: { symbol: string; priceUsd: string };
  direction: AlertDirection;
  target: string;
  /** Leaves out every comparison with `coin.priceUsd`. */
  isStale: boolean;
};

/** States in one sentence when the alert will fire. */
export function AlertSummary({ coin, direction, target, isStale }: AlertSummaryProps) {
  const { t } = useTranslation();
  const { formatExactUsdPrice, formatPercent } = useFormatters();
  const values = { symbol: coin.symbol, price: formatExactUsdPrice(target) };
  if (!isStale && isPastTarget({ direction, target }, coin.priceUsd)) {
    return <Banner icon={TriangleAlert} message={t(`alerts.form.pastTarget.${direction}`, values)} />;
  }
  const distance = formatPercent(calculateDistancePct(target, coin.priceUsd), 1);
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
