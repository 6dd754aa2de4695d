import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedControl } from '../common';

type RangeSelectorProps<Range> = {
  ranges: readonly Range[];
  value: Range;
  onChange: (range: Range) => void;
  style?: StyleProp<ViewStyle>;
};

export function RangeSelector<Range extends '1D' | '7D' | '1M' | '3M' | '1Y' | 'ALL'>({
  ranges,
  ...controlProps
}: RangeSelectorProps<Range>) {
  const { t } = useTranslation();
  const options = ranges.map((range) => ({
    value: range,
    label: t(`chart.rangeShort.${range}` as const),
    accessibilityLabel: t(`chart.range.${range}` as const),
  }));
  return <SegmentedControl options={options} {...controlProps} />;
}
