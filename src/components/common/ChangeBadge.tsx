import { StyleSheet, View } from 'react-native';
import type { OptionalNumeric } from '../../i18n/digits';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { getChangeColor } from './SignedText';

type ChangeBadgeProps = {
  changePct: OptionalNumeric;
  /** Gray whatever the sign, such as for a stale quote. */
  isMuted?: boolean;
};

export function ChangeBadge({ changePct, isMuted = false }: ChangeBadgeProps) {
  const colors = useColors();
  const { formatSignedPercent } = useFormatters();
  const color = getChangeColor(changePct);
  const isNeutral = isMuted || color === 'textSecondary';
  const decimals = Math.abs(Number(changePct)) >= 100 ? 0 : 2;
  return (
    <View style={[styles.badge, { backgroundColor: colors[isNeutral ? 'surfaceRaised' : color] }]}>
      <AppText
        variant="bodySmall"
        weight="semibold"
        color={isNeutral ? 'textSecondary' : 'textOnFill'}
        isNumeric
      >
        {formatSignedPercent(changePct, decimals)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.changeBadgeWidth,
    minHeight: sizes.changeBadgeHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
});
