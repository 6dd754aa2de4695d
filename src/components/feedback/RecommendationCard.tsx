import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import type { Finding, TradeFeedback } from '../../api/generated';
import { createStyles, getTint, radii, sizes, spacing, useColors } from '../../theme';
import { AppText, Card, Touchable } from '../common';
import { LessonButton } from '../learning/LessonButton';
import { CounterfactualChart } from './CounterfactualChart';
import { FindingTrades } from './FindingTrades';
import { SetGoalButton } from './SetGoalButton';

const RANK_SIZE = 26;

type RecommendationCardProps = { rank: number; finding: Finding; feedback: TradeFeedback };

/** Only the first recommendation starts expanded. */
export function RecommendationCard({ rank, finding, feedback }: RecommendationCardProps) {
  const colors = useColors();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(rank === 1);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Card variant="list" testID="recommendation">
      <Touchable
        accessibilityLabel={finding.title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.rank}>
          <AppText variant="bodySmall" weight="semibold" color="accent">
            {rank}
          </AppText>
        </View>
        <AppText weight="semibold" style={styles.title}>
          {finding.title}
        </AppText>
        <Chevron color={colors.textTertiary} size={sizes.icon} />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <AppText color="textSecondary">
            <AppText>{finding.evidence}</AppText> {finding.advice}
          </AppText>
          {finding.counterfactual && <CounterfactualChart counterfactual={finding.counterfactual} />}
          <View style={styles.actions}>
            <LessonButton findingCode={finding.code} style={styles.lessonAction} />
            <SetGoalButton feedbackId={feedback.id} finding={finding} style={styles.goalAction} />
          </View>
          {/* The summary card of a single trade's feedback already shows that trade and its result. */}
          {feedback.trades.length > 1 && <FindingTrades finding={finding} analyzedTrades={feedback.trades} />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  rank: {
    minWidth: RANK_SIZE,
    minHeight: RANK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.accent),
  },
  title: { flex: 1 },
  body: { gap: spacing.md, marginTop: -spacing.xs, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lessonAction: { flexGrow: 1, paddingHorizontal: spacing.md },
  goalAction: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.md },
}));
