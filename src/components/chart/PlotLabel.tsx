import { View } from 'react-native';
import { clamp } from '../../domain/clamp';
import { createStyles, withOpacity } from '../../theme';
import { AppText } from '../common';

type PlotLabelProps = {
  text: string;
  centerX: number;
  top: number;
  plotWidth: number;
  hasBackground?: boolean;
};

/** A label near `centerX` that stays inside the plot: the two spacers share the free width in proportion. */
export function PlotLabel({ text, centerX, top, plotWidth, hasBackground }: PlotLabelProps) {
  const styles = useStyles();
  const fraction = clamp(centerX / plotWidth, 0, 1);
  return (
    <View style={[styles.row, { top, width: plotWidth }]}>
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
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { position: 'absolute', left: 0, flexDirection: 'row', pointerEvents: 'none' },
  background: { paddingHorizontal: 2, backgroundColor: withOpacity(colors.background, 0.8) },
}));
