import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common';
import type { IndicatorLine } from './CandlePlot';
import { ScrubOverlay } from './ScrubOverlay';
import { ScrubText } from './ScrubText';
import type { Scrub } from './useScrub';

type ChartLegendProps = {
  items: readonly IndicatorLine[];
  formatValue: (value: number | null) => string;
  scrub: Scrub;
};

/** Each series' label with its latest value, or with the value under the cursor while scrubbing. */
export function ChartLegend({ items, formatValue, scrub }: ChartLegendProps) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, series, color }) => {
        const formatEntry = (value: number | null) => `${label}\u00a0${formatValue(value)}`;
        const readout = scrub.isScrubbing && (
          <ScrubText
            activeIndex={scrub.activeIndex}
            texts={series.map(formatEntry)}
            color={color}
            variant="labelSmall"
          />
        );
        return (
          <ScrubOverlay key={label} readout={readout}>
            <AppText variant="labelSmall" color={color} isNumeric style={styles.entry}>
              {formatEntry(series.at(-1) ?? null)}
            </AppText>
          </ScrubOverlay>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  // The padding is also room for a longer value under the cursor.
  entry: { paddingRight: spacing.md },
});
