import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { CoinStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, radii, spacing, useColors } from '../../theme';
import { AppText, Touchable } from '../common';
import type { ExplainStatistic } from './statisticNames';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 14;

type DayRangeBarProps = { priceUsd: string; statistics: CoinStatistics; onExplain: ExplainStatistic };

export function DayRangeBar({
  priceUsd,
  statistics: { low24hUsd, high24hUsd },
  onExplain,
}: DayRangeBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatConvertedPrice } = useFormatters();
  const bounds = low24hUsd && high24hUsd ? [Number(low24hUsd), Number(high24hUsd)] : undefined;
  const [lowText, highText] = [formatConvertedPrice(bounds?.[0]), formatConvertedPrice(bounds?.[1])];

  return (
    <Touchable
      accessibilityLabel={`${t('coin.low24h')} ${lowText}, ${t('coin.high24h')} ${highText}`}
      onPress={() => onExplain('dayRange')}
      style={styles.container}
    >
      <View style={styles.row}>
        <AppText variant="bodySmall" color="textTertiary">
          {t('coin.low24h')}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {t('coin.high24h')}
        </AppText>
      </View>
      <View style={styles.track}>
        {bounds && <RangeGradient positionPct={scaleLinear(bounds, [0, 100])(Number(priceUsd))} />}
      </View>
      <View style={styles.row}>
        <AppText weight="medium" isNumeric>
          {lowText}
        </AppText>
        <AppText weight="medium" isNumeric>
          {highText}
        </AppText>
      </View>
    </Touchable>
  );
}

function RangeGradient({ positionPct }: { positionPct: number }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id="dayRange">
            <Stop offset={0} stopColor={colors.negative} />
            <Stop offset={0.5} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.positive} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill="url(#dayRange)" />
      </Svg>
      <View
        style={[styles.marker, { left: `${positionPct}%`, marginLeft: (-MARKER_SIZE * positionPct) / 100 }]}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.border },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
}));
