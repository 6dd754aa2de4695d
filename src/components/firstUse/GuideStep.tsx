import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, getTint, radii, spacing } from '../../theme';
import { AppText, Card } from '../common';

const BADGE_SIZE = 26;

type GuideStepProps = { stepNumber: number; title: string; explanation: string; children: ReactNode };

/** One numbered step of a guide. `children` are laid out in a row. */
export function GuideStep({ stepNumber, title, explanation, children }: GuideStepProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.badge}>
          <AppText variant="bodySmall" weight="semibold" color="accent" isNumeric>
            {stepNumber}
          </AppText>
        </View>
        <AppText weight="semibold" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{explanation}</AppText>
      <View style={styles.row}>{children}</View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.accent),
  },
}));
