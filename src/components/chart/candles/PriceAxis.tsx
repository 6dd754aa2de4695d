import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/clamp';
import { getValueY, type CandleFrame } from '../../../domain/chart/candleFrame';
import { createStyles, radii } from '../../../theme';
import { AppText } from '../../common';
import { AnimatedText } from '../AnimatedText';
import { AXIS_LABEL_HEIGHT } from '../useLabelWidth';
import type { IndicatorPane } from './layOutPanes';
import type { AxisLabel } from './useAxisLabels';

export const MAX_PRICE_LABEL_COUNT = 12;

const TICK_TEXT_PROPS = { variant: 'labelSmall', weight: 'regular', color: 'textTertiary' } as const;

type PriceAxisProps = {
  frame: DerivedValue<CandleFrame>;
  labels: DerivedValue<AxisLabel[]>;
  lastPrice: AxisLabel;
  panes: readonly IndicatorPane[];
  width: number;
};

type PriceTickProps = Pick<PriceAxisProps, 'frame' | 'labels'> & {
  index: number;
  lastPriceY: DerivedValue<number>;
};

/** Hidden while its price is outside the axis, or under the last price. */
function PriceTick({ frame, labels, index, lastPriceY }: PriceTickProps) {
  const text = useDerivedValue(() => labels.get()[index]?.text ?? '');
  const positionStyle = useAnimatedStyle(() => {
    const axis = frame.get().priceAxis;
    const y = getValueY(axis, labels.get()[index]?.value ?? axis.domain[0]);
    const isInside = y >= axis.yRange[0] && y <= axis.yRange[1];
    const isVisible = isInside && Math.abs(y - lastPriceY.get()) >= AXIS_LABEL_HEIGHT;
    return { opacity: isVisible ? 1 : 0, transform: [{ translateY: y }] };
  });
  return (
    <Animated.View style={[layoutStyles.label, positionStyle]}>
      <AnimatedText text={text} {...TICK_TEXT_PROPS} style={layoutStyles.tickText} testID="price-tick" />
    </Animated.View>
  );
}

function LevelTick({
  frame,
  paneIndex,
  level,
}: Pick<PriceAxisProps, 'frame'> & { paneIndex: number; level: number }) {
  const positionStyle = useAnimatedStyle(() => {
    const axis = frame.get().indicatorAxes[paneIndex];
    return { transform: [{ translateY: axis ? getValueY(axis, level) : 0 }] };
  });
  return (
    <Animated.View style={[layoutStyles.label, positionStyle]}>
      <AppText {...TICK_TEXT_PROPS} align="right" isNumeric>
        {level}
      </AppText>
    </Animated.View>
  );
}

/** The labels at the right edge of a candle chart. The last price stays at the pane's edge while it is out of view. */
export function PriceAxis({ frame, labels, lastPrice, panes, width }: PriceAxisProps) {
  const styles = useStyles();
  const lastPriceY = useDerivedValue(() => {
    const axis = frame.get().priceAxis;
    return clamp(getValueY(axis, lastPrice.value), axis.yRange[0], axis.yRange[1]);
  });
  const lastPriceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: lastPriceY.get() }] }));

  return (
    <View style={[layoutStyles.axis, { width }]}>
      {Array.from({ length: MAX_PRICE_LABEL_COUNT }, (_, index) => (
        <PriceTick key={index} frame={frame} labels={labels} index={index} lastPriceY={lastPriceY} />
      ))}
      {panes.map(({ indicator }, paneIndex) =>
        indicator.pane?.levels?.map((level) => (
          <LevelTick key={`${indicator.name}-${level}`} frame={frame} paneIndex={paneIndex} level={level} />
        )),
      )}
      <Animated.View style={[layoutStyles.label, styles.lastPrice, lastPriceStyle]}>
        <AppText variant="labelSmall" weight="semibold" color="textOnFill" align="center" isNumeric>
          {lastPrice.text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const layoutStyles = StyleSheet.create({
  axis: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: -AXIS_LABEL_HEIGHT / 2,
    left: 0,
    right: 0,
    height: AXIS_LABEL_HEIGHT,
    justifyContent: 'center',
  },
  tickText: { textAlign: 'right' },
});

const useStyles = createStyles((colors) => ({
  lastPrice: { borderRadius: radii.badge, backgroundColor: colors.accent },
}));
