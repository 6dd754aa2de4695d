import { DashPathEffect, Path } from '@shopify/react-native-skia';

export const DASH_INTERVALS = [3, 4];

type DashedLineProps = { y: number; width: number; color: string };

/** A horizontal line inside a Skia canvas. */
export function DashedLine({ y, width, color }: DashedLineProps) {
  return (
    <Path path={`M0,${y}H${width}`} style="stroke" strokeWidth={1} color={color}>
      <DashPathEffect intervals={DASH_INTERVALS} />
    </Path>
  );
}
