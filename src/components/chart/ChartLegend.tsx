import { extent, greatest } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { getLineColor, radii, spacing, useColors, type ColorName } from '../../theme';
import { AppText } from '../common';
import { ScrubOverlay } from './ScrubOverlay';
import { ScrubText } from './ScrubText';
import { mapScrubRange, type Scrub } from './useScrub';

export type LegendItem = {
  label: string;
  color: ColorName;
  /** One per chart element. */
  values: readonly (number | null)[];
  /** Without it, the entry is the label alone. */
  formatValue?: (value: number | null) => string;
};

type ChartLegendProps = {
  items: readonly LegendItem[];
  scrub: Scrub;
  /** Shows each color as a short line before a gray label, instead of coloring the label. */
  hasSwatches?: boolean;
};

/** Each series' label with its latest value, or with the value under the crosshair while scrubbing. */
export function ChartLegend({ items, scrub, hasSwatches = false }: ChartLegendProps) {
  const colors = useColors();

  function renderEntry({ label, color, values, formatValue }: LegendItem) {
    const formatEntry = (value: number | null) =>
      [label, formatValue?.(value)].filter(Boolean).join('\u00a0');
    const latestText = formatEntry(values.at(-1) ?? null);
    // A text on the UI thread cannot resize its entry, so the entry is as wide as the longest that it can show.
    const extremeTexts = extent(values, (value) => value).map((value) => formatEntry(value ?? null));
    const longestText = greatest([latestText, ...extremeTexts], (text) => text.length);
    const textProps = hasSwatches
      ? ({ variant: 'bodySmall', color: 'textSecondary' } as const)
      : ({ variant: 'labelSmall', color } as const);
    const readout = scrub.isScrubbing && formatValue && (
      <ScrubText scrub={scrub} texts={mapScrubRange(scrub, values, formatEntry)} {...textProps} />
    );
    return (
      <ScrubOverlay readout={readout}>
        <AppText {...textProps} isNumeric style={styles.text}>
          {latestText}
        </AppText>
        {longestText !== latestText && (
          <AppText {...textProps} aria-hidden isNumeric style={[styles.text, styles.spacer]}>
            {longestText}
          </AppText>
        )}
      </ScrubOverlay>
    );
  }

  return (
    <View style={styles.legend}>
      {items.map((item, index) => (
        <View key={index} style={styles.entry}>
          {hasSwatches && (
            <View style={[styles.swatch, { backgroundColor: getLineColor(colors, item.color) }]} />
          )}
          {renderEntry(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 3, borderRadius: radii.pill },
  text: { paddingRight: 10 },
  spacer: { height: 0, opacity: 0 },
});
