import { useTranslation } from 'react-i18next';
import type { Achievement } from '../../api/generated';
import { SectionHeader } from '../../components/common';
import { AchievementGrid, AchievementGridSkeleton } from '../../components/progress/AchievementGrid';
import { groupAchievements } from '../../domain/achievements';
import { ProgressBody } from './ProgressBody';

export function AchievementsTab() {
  return (
    <ProgressBody skeleton={<AchievementGridSkeleton />}>
      {({ achievements }) => <AchievementSections achievements={achievements} />}
    </ProgressBody>
  );
}

function AchievementSections({ achievements }: { achievements: Achievement[] }) {
  const { t } = useTranslation();
  const { unlocked, locked } = groupAchievements(achievements);
  return (
    <>
      {unlocked.length > 0 && (
        <>
          <SectionHeader
            title={t('progress.achievements.unlockedSection')}
            caption={t('progress.countOfTotal', { value: unlocked.length, total: achievements.length })}
          />
          <AchievementGrid achievements={unlocked} />
        </>
      )}
      {locked.length > 0 && (
        <>
          <SectionHeader title={t('progress.achievements.lockedSection')} />
          <AchievementGrid achievements={locked} />
        </>
      )}
    </>
  );
}
