import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import type { Leaderboard } from '../../api/generated';
import { createStyles, getTextColor, sizes, spacing, useColors } from '../../theme';
import { AppText } from '../common';
import { LeaderboardItem } from './LeaderboardItem';
import { MOVEMENT_COLORS } from './movementColors';

type LeaderboardListProps = {
  leaderboard: Leaderboard;
  onLayout: ViewProps['onLayout'];
  onOwnRowLayout: ViewProps['onLayout'];
};

/** The zones come from each row's `movement`, which is what the rollover will apply. */
export function LeaderboardList({
  leaderboard: { rows, standing },
  onLayout,
  onOwnRowLayout,
}: LeaderboardListProps) {
  return (
    <View onLayout={onLayout} testID="leaderboard-list">
      {rows.map((row, index) => (
        <Fragment key={row.rank}>
          {row.movement === 'down' && rows[index - 1]?.movement !== 'down' && <ZoneDivider movement="down" />}
          {row.rank === standing.rank ? (
            <LeaderboardItem key="own" row={row} isOwn onLayout={onOwnRowLayout} testID="own-row" />
          ) : (
            <LeaderboardItem row={row} isOwn={false} />
          )}
          {row.movement === 'up' && rows[index + 1]?.movement !== 'up' && <ZoneDivider movement="up" />}
        </Fragment>
      ))}
    </View>
  );
}

function ZoneDivider({ movement }: { movement: 'up' | 'down' }) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const Icon = movement === 'up' ? ArrowUp : ArrowDown;
  const color = MOVEMENT_COLORS[movement];
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Icon color={getTextColor(colors, color)} size={sizes.iconSmall} />
      <AppText variant="bodySmall" weight="semibold" color={color}>
        {t(`progress.leaderboard.zone.${movement}`)}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
