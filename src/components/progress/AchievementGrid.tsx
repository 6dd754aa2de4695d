import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Achievement } from '../../api/generated';
import { radii, spacing } from '../../theme';
import { AppText, ProgressBar, Skeleton, Touchable, useIsNarrowLayout } from '../common';
import { AchievementEmblem } from './AchievementEmblem';
import { AchievementSheet } from './AchievementSheet';

const EMBLEM_SIZE = 54;
const SKELETON_ROW_COUNT = 4;

function useColumns() {
  const columnCount = useIsNarrowLayout() ? 3 : 4;
  return { columnCount, cellStyle: { width: `${100 / columnCount}%` } as const };
}

type AchievementGridProps = { achievements: Achievement[]; maxRowCount?: number };

export function AchievementGrid({ achievements, maxRowCount = Infinity }: AchievementGridProps) {
  const { columnCount, cellStyle } = useColumns();
  // `achievement` stays set after `isOpen` turns false, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ achievement: Achievement; isOpen: boolean }>();
  return (
    <>
      <View style={styles.grid}>
        {achievements.slice(0, columnCount * maxRowCount).map((achievement) => (
          <View key={achievement.code} style={cellStyle}>
            <AchievementTile
              achievement={achievement}
              onPress={() => setSheet({ achievement, isOpen: true })}
            />
          </View>
        ))}
      </View>
      {sheet && <AchievementSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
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
        color={unlockedAt ? 'textPrimary' : 'textSecondary'}
        align="center"
      >
        {name}
      </AppText>
      {!unlockedAt && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress / target} accessibilityLabel={name} />
          <AppText variant="labelSmall" color="textTertiary" align="center" isNumeric>
            {`${progress}/${target}`}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** Put it in a `SkeletonGroup`. */
export function AchievementGridSkeleton() {
  const { columnCount, cellStyle } = useColumns();
  return (
    <View style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_value, index) => (
        <View key={index} style={[styles.tile, cellStyle]}>
          <Skeleton width={EMBLEM_SIZE} height={EMBLEM_SIZE} radius={radii.pill} />
          <Skeleton width={EMBLEM_SIZE} height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  skeleton: { paddingTop: spacing.lg },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  progress: { width: EMBLEM_SIZE, gap: spacing.xs, marginTop: 'auto' },
});
