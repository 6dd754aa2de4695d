import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GoalProgress } from '../../api/generated';
import { createStyles, getTint, radii, sizes, spacing, useColors } from '../../theme';
import { AppText } from '../common';

/** One mark for each of the goal's trades, and the count in words. */
export function GoalResults({ progress: { results, tradeCount } }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const compliantCount = results.filter(({ isCompliant }) => isCompliant).length;

  return (
    <View accessible style={styles.container}>
      <View style={styles.marks} aria-hidden>
        {Array.from({ length: tradeCount }, (_, index) => {
          const isCompliant = results[index]?.isCompliant;
          return (
            <View
              key={index}
              style={[
                styles.mark,
                isCompliant !== undefined && (isCompliant ? styles.compliant : styles.noncompliant),
              ]}
            >
              {isCompliant === true && <Check color={colors.positiveText} size={sizes.iconSmall} />}
              {isCompliant === false && <X color={colors.negativeText} size={sizes.iconSmall} />}
            </View>
          );
        })}
      </View>
      <AppText variant="bodySmall" color="textSecondary">
        {results.length === 0
          ? t('goal.noTrades')
          : t('goal.compliance', { compliantCount, closedCount: results.length })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.sm },
  marks: { flexDirection: 'row', gap: spacing.xs },
  mark: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
  compliant: { backgroundColor: getTint(colors.positive) },
  noncompliant: { backgroundColor: getTint(colors.negative) },
}));
