import type { LucideIcon } from 'lucide-react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getCandleX, getValueY, type CandleFrame, type ChartCandle } from '../../../domain/chart/candleFrame';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { HeaderAction } from '../../common';
import { AnimatedText } from '../AnimatedText';
import { Crosshair, CROSSHAIR_TEXT_PROPS } from '../Crosshair';
import { ScrubText } from '../ScrubText';
import { useLabelWidth } from '../useLabelWidth';
import { mapScrubRange, type Scrub } from '../useScrub';
import { useAxisLabels } from './useAxisLabels';

/** A button beside the crosshair's price. */
export type PriceAction = { icon: LucideIcon; accessibilityLabel: string; onPress: (price: number) => void };

type CandleCrosshairProps = {
  frame: DerivedValue<CandleFrame>;
  candles: readonly ChartCandle[];
  scrub: Scrub;
  price: DerivedValue<number>;
  formatPrice: (price: number) => string;
  formatTime: ((timeMs: number) => string) | undefined;
  priceAction: PriceAction | undefined;
  /** Includes `axisWidth`. */
  width: number;
  axisWidth: number;
  height: number;
};

export function CandleCrosshair(props: CandleCrosshairProps) {
  const { frame, scrub, price, formatPrice, formatTime, priceAction, axisWidth } = props;
  const { activeIndex } = scrub;
  const styles = useStyles();
  const x = useDerivedValue(() => getCandleX(frame.get(), activeIndex.get()));
  const y = useDerivedValue(() => getValueY(frame.get().priceAxis, price.get()));
  const priceLabels = useAxisLabels(price, price, (value) => [{ value, text: formatPrice(value) }]);
  const priceText = useDerivedValue(() => priceLabels.get()[0]?.text ?? '');
  const actionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));
  const timeTexts = formatTime && mapScrubRange(scrub, props.candles, ({ timeMs }) => formatTime(timeMs));
  const timeWidth = useLabelWidth(timeTexts ?? []);

  return (
    <>
      <Crosshair
        scrub={scrub}
        x={x}
        y={y}
        width={props.width}
        height={props.height}
        valueLabel={{
          content: <AnimatedText text={priceText} {...CROSSHAIR_TEXT_PROPS} testID="crosshair-value" />,
          width: axisWidth,
        }}
        timeLabel={
          timeTexts && {
            content: (
              <ScrubText scrub={scrub} texts={timeTexts} {...CROSSHAIR_TEXT_PROPS} testID="crosshair-time" />
            ),
            width: timeWidth,
          }
        }
      />
      {priceAction && (
        <Animated.View style={[styles.action, { right: axisWidth + spacing.xs }, actionStyle]}>
          <HeaderAction
            icon={priceAction.icon}
            color="accent"
            accessibilityLabel={priceAction.accessibilityLabel}
            onPress={() => priceAction.onPress(price.get())}
          />
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    position: 'absolute',
    top: -sizes.touchTarget / 2 - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceFloating,
  },
}));
