import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GoalProgress } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, Card, IconTile } from '../common';
import { GoalResults } from './GoalResults';

const STATUS_COLORS = { in_progress: 'accent', met: 'positive', missed: 'negative' } as const;

export function GoalGradeCard({ progress }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const color = STATUS_COLORS[progress.status];
  return (
    <Card testID="goal-grade">
      <View accessible style={styles.header}>
        <IconTile icon={Target} color={color} />
        <View style={styles.texts}>
          <AppText variant="bodySmall" weight="semibold" color={color}>
            {t(`goal.status.${progress.status}`)}
          </AppText>
          <AppText weight="semibold">{progress.title}</AppText>
        </View>
      </View>
      <GoalResults progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
