import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zPositiveDecimalInput } from '../../../api/generated/zod.gen';
import { isLevelValid, type ExitLevel, type ExitPlan } from '../../../domain/trading/tradePlan';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useFormatters } from '../../../i18n/useFormatters';

type LevelTexts = Record<ExitLevel, string>;

/**
 * The typed stop and target, checked against `priceUsd` on each render, since that can move. A field follows
 * `initialPlan` until the user changes it.
 */
export function useExitPlanForm(initialPlan: ExitPlan, priceUsd: string) {
  const { t } = useTranslation();
  const { formatPlainPrice } = useFormatters();
  const { parseInput, formatInput, getInputError } = useDecimalInput();
  const formatLevel = (levelUsd: string | null) => (levelUsd === null ? '' : formatInput(levelUsd));
  const { control, setValue, setError, clearErrors, formState } = useForm<LevelTexts>({
    resetOptions: { keepDirtyValues: true },
    values: {
      stopPriceUsd: formatLevel(initialPlan.stopPriceUsd),
      targetPriceUsd: formatLevel(initialPlan.targetPriceUsd),
    },
  });
  const [stopText, targetText] = useWatch({ control, name: ['stopPriceUsd', 'targetPriceUsd'] });

  function readLevel(
    level: ExitLevel,
    text: string,
  ): { text: string; levelUsd: string | null; error?: string } {
    const input = parseInput(text);
    if (input.status === 'empty') return { text, levelUsd: null };
    if (input.status !== 'valid') return { text, levelUsd: null, error: getInputError(input) };
    if (!isLevelValid(level, input.value, priceUsd)) {
      const key = level === 'stopPriceUsd' ? 'trading.plan.stopError' : 'trading.plan.targetError';
      return { text, levelUsd: null, error: t(key, { price: formatPlainPrice(priceUsd) }) };
    }
    return zPositiveDecimalInput.safeParse(input.value).success
      ? { text, levelUsd: input.value }
      : { text, levelUsd: null, error: t('trading.order.tooManyDigits') };
  }

  const fields = {
    stopPriceUsd: readLevel('stopPriceUsd', stopText),
    targetPriceUsd: readLevel('targetPriceUsd', targetText),
  };

  function setText(level: ExitLevel, text: string) {
    clearErrors(level);
    setValue(level, text, { shouldDirty: true });
  }

  return {
    fields,
    /** An empty or invalid level is null. */
    plan: { stopPriceUsd: fields.stopPriceUsd.levelUsd, targetPriceUsd: fields.targetPriceUsd.levelUsd },
    isValid: !fields.stopPriceUsd.error && !fields.targetPriceUsd.error,
    /** The server's reason against a level, until that level changes. It does not affect `isValid`. */
    refusals: formState.errors,
    setRefusal: (level: ExitLevel, message: string) => setError(level, { message }),
    isDirty: formState.isDirty,
    setText,
    setLevel: (level: ExitLevel, levelUsd: string) => setText(level, formatInput(levelUsd)),
  };
}

export type ExitPlanForm = ReturnType<typeof useExitPlanForm>;
