import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ChartRange } from '../../api/generated';
import { SegmentedControl } from '../common';

const CHART_RANGES: readonly ChartRange[] = ['1D', '7D', '1M', '1Y'];

type RangeSelectorProps = {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
  isOnCard?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function RangeSelector(props: RangeSelectorProps) {
  const { t } = useTranslation();
  const options = CHART_RANGES.map((range) => ({
    value: range,
    label: t(`chart.rangeShort.${range}`),
    accessibilityLabel: t(`chart.range.${range}`),
  }));
  return <SegmentedControl options={options} {...props} />;
}
