import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import type { TradeFeedback } from '../../api/generated';
import { AppText, Banner, SectionHeader } from '../common';
import { FeedbackSummaryCard } from './FeedbackSummaryCard';
import { GoalGradeCard } from './GoalGradeCard';
import { HabitChangesCard } from './HabitChangesCard';
import { HoldingTimeCard } from './HoldingTimeCard';
import { RecommendationCard } from './RecommendationCard';
import { StrategySection } from './StrategySection';

export function FeedbackReport({ feedback }: { feedback: TradeFeedback }) {
  const { t } = useTranslation();
  const { strength, findings, trades, habitChanges, goalProgress } = feedback;
  return (
    <>
      <FeedbackSummaryCard feedback={feedback} />
      {goalProgress && <GoalGradeCard progress={goalProgress} />}
      <SectionHeader title={t('feedback.recommendations')} />
      {findings.map((finding, index) => (
        <RecommendationCard key={finding.code} rank={index + 1} finding={finding} feedback={feedback} />
      ))}
      {strength !== null && (
        <Banner icon={ThumbsUp} color="positive" title={t('feedback.strength')} message={strength} />
      )}
      <SectionHeader
        title={t('trading.trade.holdingTime')}
        caption={trades.length > 1 ? t('feedback.holding.median') : undefined}
      />
      <HoldingTimeCard feedback={feedback} />
      <StrategySection feedback={feedback} />
      {habitChanges && (
        <>
          <SectionHeader title={t('feedback.changes.title')} />
          <HabitChangesCard changes={habitChanges} />
        </>
      )}
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {feedback.disclaimer}
      </AppText>
    </>
  );
}
