import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { AccessibilityInfo, View } from 'react-native';
import type { LessonId } from '../../api/generated';
import { OPTION_KEYS, QUESTION_KEYS, type OptionKey, type QuestionKey } from '../../domain/learning/lesson';
import { LESSONS } from '../../domain/learning/lessons';
import { useServices } from '../../services/useServices';
import { createStyles, getTextColor, radii, sizes, spacing, useColors, withOpacity } from '../../theme';
import { AppText, Touchable } from '../common';
import { useLessonText } from './useLessonText';

const OPTION_STATES = {
  unselected: { Icon: Circle, color: 'textTertiary' },
  correct: { Icon: CircleCheck, color: 'positive' },
  incorrect: { Icon: CircleX, color: 'negative' },
} as const;

type LessonQuestionProps = {
  lessonId: LessonId;
  questionKey: QuestionKey;
  /** Every option that the user has tried. Each shows its explanation. */
  selectedOptions: OptionKey[];
  onSelect: (option: OptionKey) => void;
};

export function LessonQuestion({ lessonId, questionKey, selectedOptions, onSelect }: LessonQuestionProps) {
  const colors = useColors();
  const styles = useStyles();
  const { haptics } = useServices();
  const { figures, correctOptions } = LESSONS[lessonId];
  const { t, translateText } = useLessonText(figures);
  const correctOption = correctOptions[questionKey];
  const isSolved = selectedOptions.includes(correctOption);

  function renderOption(option: OptionKey) {
    const isSelected = selectedOptions.includes(option);
    const outcome = option === correctOption ? 'correct' : 'incorrect';
    const { Icon, color } = OPTION_STATES[isSelected ? outcome : 'unselected'];
    const answer = translateText(`lesson.${lessonId}.${questionKey}.${option}.answer`);
    const explanation = translateText(`lesson.${lessonId}.${questionKey}.${option}.explanation`);
    const verdict = t(`step.${outcome}`);

    function selectOption() {
      AccessibilityInfo.announceForAccessibility([verdict, explanation].join('\n'));
      if (isSelected) return;
      haptics.trigger(outcome === 'correct' ? 'success' : 'selection');
      onSelect(option);
    }

    return (
      <Touchable
        key={option}
        accessibilityLabel={isSelected ? [answer, verdict, explanation].join('\n') : answer}
        onPress={selectOption}
        style={[styles.option, isSelected && styles[outcome]]}
        testID={`option-${option}`}
      >
        <Icon color={getTextColor(colors, color)} size={sizes.iconLarge} />
        <View style={styles.optionTexts}>
          <AppText variant="heading" weight="medium">
            {answer}
          </AppText>
          {isSelected && (
            <>
              <AppText weight="semibold" color={color}>
                {verdict}
              </AppText>
              <AppText color="textSecondary">{explanation}</AppText>
            </>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.texts}>
        <AppText variant="bodySmall" weight="semibold" color="accent">
          {t('step.question', {
            number: QUESTION_KEYS.indexOf(questionKey) + 1,
            total: QUESTION_KEYS.length,
          })}
        </AppText>
        <AppText variant="title" role="heading">
          {translateText(`lesson.${lessonId}.${questionKey}.prompt`)}
        </AppText>
      </View>
      {OPTION_KEYS.map(renderOption)}
      {selectedOptions.length > 0 && !isSolved && (
        <AppText color="textTertiary" align="center">
          {t('step.tryAgain')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  correct: { borderColor: colors.positiveText, backgroundColor: withOpacity(colors.positive, 0.08) },
  incorrect: { borderColor: colors.negativeText, backgroundColor: withOpacity(colors.negative, 0.08) },
  optionTexts: { flex: 1, gap: spacing.xs },
}));
