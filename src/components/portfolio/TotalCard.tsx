import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { amountVisibilityToggled } from '../../store/portfolio/portfolioDisplaySlice';
import { colors, sizes, spacing, type ColorName, type TextVariant } from '../../theme';
import { AppText, Card, Touchable } from '../common';

// The longest amounts that fit one line of a 320-point screen in each text variant.
const MAX_DISPLAY_LENGTH = 13;
const MAX_TITLE_LENGTH = 19;

function getAmountVariant({ length }: string): TextVariant {
  if (length > MAX_TITLE_LENGTH) return 'heading';
  return length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
}

type TotalCardProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The line under the value. */
  caption: ReactNode;
  children?: ReactNode;
};

/** A large amount, under a label that hides and shows all amounts. */
export function TotalCard({ label, value, valueColor, caption, children }: TotalCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areAmountsHidden = useAppSelector((state) => state.portfolioDisplay.areAmountsHidden);
  const EyeIcon = areAmountsHidden ? EyeOff : Eye;

  return (
    <Card variant="gold" style={styles.card}>
      <View>
        <Touchable
          accessibilityLabel={t(areAmountsHidden ? 'portfolio.showAmounts' : 'portfolio.hideAmounts')}
          onPress={() => dispatch(amountVisibilityToggled())}
          style={styles.label}
        >
          <AppText variant="bodySmall" color="textSecondary">
            {label}
          </AppText>
          <EyeIcon color={colors.textSecondary} size={sizes.iconSmall} />
        </Touchable>
        <AppText
          variant={getAmountVariant(value)}
          accessibilityLabel={`${label}, ${value}`}
          color={valueColor}
          isNumeric
          testID="total-value"
        >
          {value}
        </AppText>
        {caption}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  label: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
  },
});
