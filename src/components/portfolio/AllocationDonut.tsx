import { arc, pie } from 'd3-shape';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../common';

const RADIUS = 32;
const INNER_RADIUS = 20;
const PAD_ANGLE = 0.05;
const FULL_ANGLE = 2 * Math.PI;
const DIMMED_OPACITY = 0.3;

type AllocationDonutProps = {
  slices: { sharePct: number; color: string }[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  accessibilityLabel: string;
};

/** A tap on the ring selects that slice. A tap on the hole steps through the slices, which reaches the thin ones. */
export function AllocationDonut({
  slices,
  selectedIndex,
  onSelect,
  accessibilityLabel,
}: AllocationDonutProps) {
  const touchOffset = useRef({ x: 0, y: 0 });
  const angles = pie().sortValues(null)(slices.map(({ sharePct }) => sharePct));

  function selectTouchedSlice() {
    const { x, y } = touchOffset.current;
    const angle = (Math.atan2(x, -y) + FULL_ANGLE) % FULL_ANGLE;
    const isOnRing = Math.hypot(x, y) > INNER_RADIUS * 0.75;
    const index = isOnRing
      ? angles.findIndex(({ endAngle }) => angle <= endAngle)
      : (selectedIndex ?? -1) + 1;
    onSelect(index === selectedIndex || index >= slices.length ? null : index);
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPressIn={({ nativeEvent }) =>
        (touchOffset.current = { x: nativeEvent.locationX - RADIUS, y: nativeEvent.locationY - RADIUS })
      }
      onPress={selectTouchedSlice}
      testID="allocation-donut"
    >
      <View style={styles.drawing}>
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={[-RADIUS, -RADIUS, 2 * RADIUS, 2 * RADIUS].join(' ')}
        >
          {angles.map(({ startAngle, endAngle }, index) => (
            <Path
              key={index}
              d={
                arc()({
                  startAngle,
                  endAngle,
                  padAngle: PAD_ANGLE,
                  innerRadius: INNER_RADIUS,
                  outerRadius: RADIUS,
                }) ?? ''
              }
              fill={slices[index]?.color}
              opacity={selectedIndex === null || selectedIndex === index ? 1 : DIMMED_OPACITY}
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Touch locations are relative to the touched view, which therefore has to be the Touchable itself.
  drawing: { pointerEvents: 'none' },
});
