import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateCashShare } from '../../domain/trading/orderSize';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing, useColors } from '../../theme';
import { Chip } from '../common';

const CHIP_PERCENTS = [10, 25, 50, 100];

type CashShareControlsProps = {
  cashUsdt: string;
  amountUsdt: string | undefined;
  onChange: (amountUsdt: string) => void;
};

/** A slider and chips that set the amount to a share of the cash. */
export function CashShareControls({ cashUsdt, amountUsdt = '0', onChange }: CashShareControlsProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const sharePct = Math.min(100, Math.round((100 * Number(amountUsdt)) / Number(cashUsdt)) || 0);
  const selectPercent = (percent: number) => onChange(calculateCashShare(cashUsdt, percent));

  return (
    <View style={styles.controls}>
      <Slider
        accessibilityLabel={t('trading.order.cashShare')}
        minimumValue={0}
        maximumValue={100}
        step={1}
        value={sharePct}
        // Moving the thumb to follow a typed amount must not round that amount to a whole percent.
        onValueChange={(percent) => percent !== sharePct && selectPercent(percent)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        tapToSeek
        style={styles.slider}
      />
      <View style={styles.chips}>
        {CHIP_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            variant="block"
            label={percent === 100 ? t('trading.order.max') : formatPercent(percent, 0)}
            isSelected={sharePct > 0 && amountUsdt === calculateCashShare(cashUsdt, percent)}
            onPress={() => selectPercent(percent)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target overlaps the captions above it and the chips' padding below.
  controls: { marginTop: -spacing.xs },
  slider: { height: sizes.touchTarget, marginBottom: -6 },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
