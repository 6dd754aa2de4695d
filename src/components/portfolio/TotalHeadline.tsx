import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { amountVisibilityToggled } from '../../store/portfolio/portfolioDisplaySlice';
import { sizes, spacing, useColors, type ColorName } from '../../theme';
import { AppText, Touchable, useAmountVariant } from '../common';

type TotalHeadlineProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The line under the value. */
  children: ReactNode;
};

/** A large amount, under a label that hides and shows all amounts. */
export function TotalHeadline({ label, value, valueColor, children }: TotalHeadlineProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areAmountsHidden = useAppSelector((state) => state.portfolioDisplay.areAmountsHidden);
  const amountVariant = useAmountVariant(value);
  const EyeIcon = areAmountsHidden ? EyeOff : Eye;

  return (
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
        variant={amountVariant}
        accessibilityLabel={`${label}, ${value}`}
        color={valueColor}
        isNumeric
        testID="total-value"
      >
        {value}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
    marginTop: -spacing.sm,
  },
});
