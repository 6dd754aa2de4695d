import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type AxisLabel = { value: number; text: string };

/**
 * The result of `createLabels` for two values of the UI thread. The formatters are not worklets, so it is called on
 * the JS thread when either value changes, without a React render. Each label carries the value that it is
 * positioned by, so a delayed one is still correct.
 */
export function useAxisLabels(
  first: DerivedValue<number>,
  second: DerivedValue<number>,
  createLabels: (first: number, second: number) => AxisLabel[],
): DerivedValue<AxisLabel[]> {
  const labels = useSharedValue<AxisLabel[]>([]);
  const updateLabels = (firstValue: number, secondValue: number) =>
    labels.set(createLabels(firstValue, secondValue));
  useAnimatedReaction(
    () => [first.get(), second.get()] as const,
    (values) => scheduleOnRN(updateLabels, values[0], values[1]),
  );
  return labels;
}
