import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { AppText, Chip } from '../../common';

export const RISK_PERCENTS = [0.5, 1, 2];

type RiskChipsProps = {
  selectedPct: number | undefined;
  onSelect: (riskPct: number) => void;
  disabled: boolean;
};

export function RiskChips({ selectedPct, onSelect, disabled }: RiskChipsProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.container}>
      <AppText variant="bodySmall" color="textSecondary">
        {t('trading.plan.riskPrompt')}
      </AppText>
      <View style={styles.chips}>
        {RISK_PERCENTS.map((riskPct) => {
          const share = formatPercent(riskPct, Number.isInteger(riskPct) ? 0 : 1);
          return (
            <Chip
              key={riskPct}
              variant="block"
              label={share}
              accessibilityLabel={t('trading.plan.risk', { share })}
              isSelected={!disabled && riskPct === selectedPct}
              disabled={disabled}
              onPress={() => onSelect(riskPct)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
