import { View } from 'react-native';
import { clamp } from '../../domain/clamp';
import { createStyles, typography, withOpacity } from '../../theme';
import { AppText } from '../common';
import { CoverableLabel } from './CoverableLabel';
import { useLabelWidth } from './useLabelWidth';
import type { Scrub } from './useScrub';

type PlotLabelProps = {
  text: string;
  centerX: number;
  top: number;
  plotWidth: number;
  hasBackground?: boolean;
  scrub: Scrub;
};

/** A label near `centerX` that stays inside the plot: the two spacers share the free width in proportion. */
export function PlotLabel({ text, centerX, top, plotWidth, hasBackground, scrub }: PlotLabelProps) {
  const styles = useStyles();
  const fraction = clamp(centerX / plotWidth, 0, 1);
  const width = useLabelWidth([text]);
  const bounds = {
    left: fraction * (plotWidth - width),
    top,
    width,
    height: typography.labelSmall.lineHeight,
  };
  return (
    <CoverableLabel scrub={scrub} bounds={bounds} style={[styles.row, { top, width: plotWidth }]}>
      <View style={{ flexGrow: fraction }} />
      <AppText
        variant="labelSmall"
        weight="regular"
        color="textTertiary"
        isNumeric
        style={hasBackground && styles.background}
      >
        {text}
      </AppText>
      <View style={{ flexGrow: 1 - fraction }} />
    </CoverableLabel>
  );
}

const useStyles = createStyles((colors) => ({
  row: { position: 'absolute', left: 0, flexDirection: 'row', pointerEvents: 'none' },
  background: { paddingHorizontal: 2, backgroundColor: withOpacity(colors.background, 0.8) },
}));
