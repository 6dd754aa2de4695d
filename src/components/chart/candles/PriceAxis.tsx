import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/clamp';
import { intersectsAny } from '../../../domain/chart/bounds';
import { getValueY, type CandleFrame } from '../../../domain/chart/candleFrame';
import { createStyles, radii } from '../../../theme';
import { AppText } from '../../common';
import { AnimatedText } from '../AnimatedText';
import { AXIS_LABEL_HEIGHT } from '../useLabelWidth';
import type { Scrub } from '../useScrub';
import type { IndicatorPane } from './layOutPanes';
import type { AxisLabel } from './useAxisLabels';

export const MAX_PRICE_LABEL_COUNT = 12;

const TICK_TEXT_PROPS = { variant: 'labelSmall', weight: 'regular', color: 'textTertiary' } as const;

type PriceAxisProps = {
  frame: DerivedValue<CandleFrame>;
  labels: DerivedValue<AxisLabel[]>;
  lastPrice: AxisLabel;
  panes: readonly IndicatorPane[];
  left: number;
  width: number;
  scrub: Scrub;
};

type AxisProps = Pick<PriceAxisProps, 'frame' | 'left' | 'width' | 'scrub'>;

/** Centers a label on `y`, and hides it while `y` is null or a crosshair label overlaps it. */
function useLabelStyle(
  y: Pick<DerivedValue<number | null>, 'get'>,
  { left, width, scrub: { labelBounds } }: AxisProps,
) {
  return useAnimatedStyle(() => {
    const centerY = y.get();
    const bounds = { left, top: (centerY ?? 0) - AXIS_LABEL_HEIGHT / 2, width, height: AXIS_LABEL_HEIGHT };
    const isVisible = centerY !== null && !intersectsAny(bounds, labelBounds.get());
    return { opacity: isVisible ? 1 : 0, transform: [{ translateY: bounds.top }] };
  });
}

type PriceTickProps = AxisProps &
  Pick<PriceAxisProps, 'labels'> & {
    index: number;
    lastPriceY: DerivedValue<number>;
  };

/** Hidden while its price is outside the axis, or under the last price. */
function PriceTick(props: PriceTickProps) {
  const { frame, labels, index, lastPriceY } = props;
  const text = useDerivedValue(() => labels.get()[index]?.text ?? '');
  const tickY = useDerivedValue(() => {
    const axis = frame.get().priceAxis;
    const y = getValueY(axis, labels.get()[index]?.value ?? axis.domain[0]);
    const isInside = y >= axis.yRange[0] && y <= axis.yRange[1];
    return isInside && Math.abs(y - lastPriceY.get()) >= AXIS_LABEL_HEIGHT ? y : null;
  });
  return (
    <Animated.View style={[layoutStyles.label, useLabelStyle(tickY, props)]}>
      <AnimatedText text={text} {...TICK_TEXT_PROPS} style={layoutStyles.tickText} testID="price-tick" />
    </Animated.View>
  );
}

function LevelTick(props: AxisProps & { paneIndex: number; level: number }) {
  const { frame, paneIndex, level } = props;
  const tickY = useDerivedValue(() => {
    const axis = frame.get().indicatorAxes[paneIndex];
    return axis ? getValueY(axis, level) : null;
  });
  return (
    <Animated.View style={[layoutStyles.label, useLabelStyle(tickY, props)]}>
      <AppText {...TICK_TEXT_PROPS} align="right" isNumeric>
        {level}
      </AppText>
    </Animated.View>
  );
}

/** The labels at the right edge of a candle chart. The last price stays at the pane's edge while it is out of view. */
export function PriceAxis({ labels, lastPrice, panes, ...axisProps }: PriceAxisProps) {
  const { frame, width } = axisProps;
  const styles = useStyles();
  const lastPriceY = useDerivedValue(() => {
    const axis = frame.get().priceAxis;
    return clamp(getValueY(axis, lastPrice.value), axis.yRange[0], axis.yRange[1]);
  });
  const lastPriceStyle = useLabelStyle(lastPriceY, axisProps);

  return (
    <View style={[layoutStyles.axis, { width }]}>
      {Array.from({ length: MAX_PRICE_LABEL_COUNT }, (_, index) => (
        <PriceTick key={index} {...axisProps} labels={labels} index={index} lastPriceY={lastPriceY} />
      ))}
      {panes.map(({ indicator }, paneIndex) =>
        indicator.pane?.levels?.map((level) => (
          <LevelTick key={`${indicator.name}-${level}`} {...axisProps} paneIndex={paneIndex} level={level} />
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
    top: 0,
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
