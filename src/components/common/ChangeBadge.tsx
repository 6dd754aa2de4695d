import { StyleSheet, View } from 'react-native';
import type { OptionalNumeric } from '../../i18n/digits';
import { useFormatters } from '../../i18n/useFormatters';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { getChangeColor } from './SignedText';

export function ChangeBadge({ changePct }: { changePct: OptionalNumeric }) {
  const { formatSignedPercent } = useFormatters();
  const color = getChangeColor(changePct);
  const isNeutral = color === 'textSecondary';
  const decimals = Math.abs(Number(changePct)) >= 100 ? 0 : 2;
  return (
    <View style={[styles.badge, { backgroundColor: colors[isNeutral ? 'border' : color] }]}>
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
