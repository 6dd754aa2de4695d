import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radii, sizes, withOpacity } from '../../theme';

const HALO_SIZE = 28;
const DOT_SIZE = 14;

type DragHandleProps = {
  y: number;
  color: string;
  onDraggingChange: (isDragging: boolean) => void;
  onDrag: (y: number) => void;
  testID: string;
};

/** Moves a reference line vertically. Screen readers skip it, so the screen needs a field for the same value. */
export function DragHandle({ y, color, onDraggingChange, onDrag, testID }: DragHandleProps) {
  const startY = useSharedValue(0);
  const gesture = usePanGesture({
    testID,
    minDistance: 0,
    onActivate: () => {
      'worklet';
      startY.set(y);
      scheduleOnRN(onDraggingChange, true);
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      scheduleOnRN(onDrag, startY.get() + translationY);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onDraggingChange, false);
    },
  });

  return (
    <View aria-hidden style={[styles.container, { top: y - sizes.touchTarget / 2 }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.target} testID={testID}>
          <View style={[styles.halo, { backgroundColor: withOpacity(color, 0.25) }]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 0 },
  target: { ...centered, width: sizes.touchTarget, height: sizes.touchTarget },
  halo: { ...centered, width: HALO_SIZE, height: HALO_SIZE, borderRadius: radii.pill },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
