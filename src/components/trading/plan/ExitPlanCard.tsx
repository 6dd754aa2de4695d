import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clamp } from '../../../domain/clamp';
import type { MockTrade } from '../../../api/generated';
import { valuePosition } from '../../../domain/trading/valuation';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, radii, spacing } from '../../../theme';
import { AppText, Card, SignedText } from '../../common';
import { EXIT_LEVELS } from './usePlanLines';

const TRACK_HEIGHT = 6;
const DOT_SIZE = 14;

type ExitPlanCardProps = { position: MockTrade; priceUsd: string | undefined };

/** A position's stop and target with the P/L at each, and where the price stands between them. */
export function ExitPlanCard({ position, priceUsd }: ExitPlanCardProps) {
  const { t } = useTranslation();
  const { formatPlainPrice, formatSignedNumber } = useFormatters();
  const styles = useStyles();
  const { stopPriceUsd, targetPriceUsd, entryPrice } = position;

  function getTrackOffset(value: string) {
    const ratio = (Number(value) - Number(stopPriceUsd)) / (Number(targetPriceUsd) - Number(stopPriceUsd));
    return `${100 * clamp(ratio, 0, 1)}%` as const;
  }

  return (
    <Card testID="exit-plan">
      <View style={styles.levels}>
        {EXIT_LEVELS.map(({ level, name }) => {
          const levelUsd = position[level];
          const pnlUsdt = levelUsd && valuePosition(position, levelUsd).pnlUsdt;
          return (
            <View key={level} accessible style={[styles.level, name === 'target' && styles.trailingLevel]}>
              <AppText variant="bodySmall" color="textTertiary">
                {t(`trading.plan.${name}`)}
              </AppText>
              <AppText weight="semibold" color={levelUsd ? 'textPrimary' : 'textTertiary'} isNumeric>
                {levelUsd ? formatPlainPrice(levelUsd) : t('trading.plan.none')}
              </AppText>
              {pnlUsdt && (
                <SignedText variant="bodySmall" value={pnlUsdt}>
                  {formatSignedNumber(pnlUsdt)}
                </SignedText>
              )}
            </View>
          );
        })}
      </View>
      {stopPriceUsd && targetPriceUsd && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.lossTrack, { width: getTrackOffset(entryPrice) }]} />
          {priceUsd && <View style={[styles.dot, { left: getTrackOffset(priceUsd) }]} />}
        </View>
      )}
      <AppText variant="bodySmall" color="textTertiary">
        {t('trading.plan.automatic')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  levels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  level: { gap: 2 },
  trailingLevel: { flexGrow: 1, alignItems: 'flex-end' },
  track: {
    height: TRACK_HEIGHT,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.positive,
  },
  lossTrack: {
    height: TRACK_HEIGHT,
    borderTopLeftRadius: radii.pill,
    borderBottomLeftRadius: radii.pill,
    backgroundColor: colors.negative,
  },
  dot: {
    position: 'absolute',
    top: (TRACK_HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
}));
