import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateDistancePct, type ExitLevel } from '../../../domain/trading/tradePlan';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { AmountField, SignedText, useIsNarrowLayout } from '../../common';
import type { ExitPlanForm } from './useExitPlanForm';
import { EXIT_LEVELS } from './usePlanLines';

/** More digits, with a currency's decimals, leave no room for the percentage in a field of half the width. */
const MAX_HALF_WIDTH_DIGIT_COUNT = 8;

type PlanFieldsProps = { form: ExitPlanForm; priceUsd: string; unit: string };

/** The stop and the target, each with its distance from `priceUsd`. */
export function PlanFields({ form, priceUsd, unit }: PlanFieldsProps) {
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const { formatDisplay } = useDecimalInput();
  // A level is invalid during most of its typing, so the focused field shows no error.
  const [focusedLevel, setFocusedLevel] = useState<ExitLevel>();
  const [hasLongText] = useState(() =>
    Object.values(form.plan).some(
      (levelUsd) =>
        levelUsd !== null &&
        formatDisplay(levelUsd, unit).replace(/\D/g, '').length > MAX_HALF_WIDTH_DIGIT_COUNT,
    ),
  );
  const isStacked = useIsNarrowLayout() || hasLongText;

  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      {EXIT_LEVELS.map(({ level, name }) => {
        const { text, levelUsd, error } = form.fields[level];
        const distancePct = levelUsd === null ? null : calculateDistancePct(levelUsd, priceUsd);
        return (
          <View key={level} style={!isStacked && styles.half}>
            <AmountField
              label={t(`trading.plan.${name}`)}
              placeholder={t('trading.plan.none')}
              value={text}
              onChangeText={(nextText) => form.setText(level, nextText)}
              onFocus={() => setFocusedLevel(level)}
              onBlur={() => setFocusedLevel(undefined)}
              unit={unit}
              trailing={
                <SignedText variant="bodySmall" value={distancePct}>
                  {distancePct === null ? '' : formatSignedPercent(distancePct, 1)}
                </SignedText>
              }
              error={focusedLevel === level ? undefined : (error ?? form.refusals[level]?.message)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: spacing.md, columnGap: spacing.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
