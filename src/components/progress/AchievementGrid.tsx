import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Achievement, AchievementCode } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, ProgressBar, SectionHeader, TextButton, Touchable, useIsNarrowLayout } from '../common';
import { AchievementEmblem } from './AchievementEmblem';
import { AchievementSheet } from './AchievementSheet';

const COLLAPSED_ROW_COUNT = 2;
const EMBLEM_SIZE = 54;

export function AchievementGrid({ achievements }: { achievements: Achievement[] }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  // The code outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ code: AchievementCode; isOpen: boolean }>();

  const columnCount = isNarrow ? 3 : 4;
  const unlockedAchievements = achievements.filter(({ unlockedAt }) => unlockedAt);
  const sortedAchievements = [
    ...unlockedAchievements,
    ...achievements.filter(({ unlockedAt }) => !unlockedAt),
  ];
  const visibleAchievements = isExpanded
    ? sortedAchievements
    : sortedAchievements.slice(0, columnCount * COLLAPSED_ROW_COUNT);
  const selectedAchievement = achievements.find(({ code }) => code === sheet?.code);

  return (
    <>
      <SectionHeader
        title={t('progress.achievements.title')}
        action={
          <AppText variant="bodySmall" weight="medium" color="accent">
            {t('progress.countOfTotal', { value: unlockedAchievements.length, total: achievements.length })}
          </AppText>
        }
      />
      <View>
        <View style={styles.grid}>
          {visibleAchievements.map((achievement) => (
            <View key={achievement.code} style={{ width: `${100 / columnCount}%` }}>
              <AchievementTile
                achievement={achievement}
                onPress={() => setSheet({ code: achievement.code, isOpen: true })}
              />
            </View>
          ))}
        </View>
        <TextButton
          label={t('common.seeAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      </View>
      {sheet && selectedAchievement && (
        <AchievementSheet
          achievement={selectedAchievement}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

function AchievementTile({ achievement, onPress }: { achievement: Achievement; onPress: () => void }) {
  const { t } = useTranslation();
  const { code, progress, target, unlockedAt } = achievement;
  const name = t(`progress.achievementName.${code}`);
  const status = unlockedAt
    ? t('progress.achievements.unlocked')
    : t('progress.countOfTotal', { value: progress, total: target });
  return (
    <Touchable
      accessibilityLabel={`${name}, ${status}`}
      onPress={onPress}
      style={styles.tile}
      testID={`achievement-${code}`}
    >
      <AchievementEmblem code={code} size={EMBLEM_SIZE} isLocked={!unlockedAt} />
      <AppText
        variant="bodySmall"
        weight="medium"
        color={unlockedAt ? 'textPrimary' : 'textTertiary'}
        align="center"
      >
        {name}
      </AppText>
      {!unlockedAt && progress > 0 && (
        <View style={styles.bar}>
          <ProgressBar fraction={progress / target} accessibilityLabel={name} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  bar: { width: EMBLEM_SIZE, marginTop: 'auto' },
  toggle: { alignSelf: 'center', marginBottom: -spacing.md },
});
