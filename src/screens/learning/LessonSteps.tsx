import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { View } from 'react-native';
import type { LessonId } from '../../api/generated';
import {
  Button,
  HeaderAction,
  ProgressBar,
  ScreenScroll,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { LessonCard } from '../../components/learning/LessonCard';
import { LessonQuestion } from '../../components/learning/LessonQuestion';
import { useLessonText } from '../../components/learning/useLessonText';
import { QUESTION_KEYS, type OptionKey, type QuestionKey } from '../../domain/learning/lesson';
import { LESSONS } from '../../domain/learning/lessons';
import { createStyles, radii, sizes, spacing } from '../../theme';

type LessonStepsProps = { lessonId: LessonId; onFinish: () => void };

/** The cards and then the questions, one at a time. A question must be answered correctly before the next step. */
export function LessonSteps({ lessonId, onFinish }: LessonStepsProps) {
  const styles = useStyles();
  const { t } = useLessonText();
  const { cardOrder, correctOptions } = LESSONS[lessonId];
  const [stepIndex, setStepIndex] = useState(0);
  const [selections, setSelections] = useState<Record<QuestionKey, OptionKey[]>>({
    question1: [],
    question2: [],
  });
  const stepCount = cardOrder.length + QUESTION_KEYS.length;
  const cardKey = cardOrder[stepIndex];
  const questionKey = QUESTION_KEYS[stepIndex - cardOrder.length];
  const isLastStep = stepIndex === stepCount - 1;

  return (
    <>
      <StackHeader isModal>
        <View style={styles.progress}>
          <ProgressBar fraction={(stepIndex + 1) / stepCount} accessibilityLabel={t('step.progress')} />
        </View>
      </StackHeader>
      {/* The key starts each step at its top. */}
      <ScreenScroll key={stepIndex} contentContainerStyle={styles.content}>
        {cardKey && <LessonCard lessonId={lessonId} cardKey={cardKey} />}
        {questionKey && (
          <LessonQuestion
            lessonId={lessonId}
            questionKey={questionKey}
            selectedOptions={selections[questionKey]}
            onSelect={(option) =>
              setSelections({ ...selections, [questionKey]: [...selections[questionKey], option] })
            }
          />
        )}
      </ScreenScroll>
      <StickyFooter style={styles.footer}>
        {stepIndex > 0 && (
          <HeaderAction
            icon={ChevronLeft}
            color="textPrimary"
            accessibilityLabel={t('step.previous')}
            onPress={() => setStepIndex(stepIndex - 1)}
            style={styles.previous}
          />
        )}
        <Button
          label={isLastStep ? t('step.finish') : t('step.continue')}
          disabled={
            questionKey !== undefined && !selections[questionKey].includes(correctOptions[questionKey])
          }
          onPress={isLastStep ? onFinish : () => setStepIndex(stepIndex + 1)}
          style={styles.next}
        />
      </StickyFooter>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  progress: { flex: 1, marginRight: spacing.md },
  content: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  footer: { flexDirection: 'row' },
  previous: {
    width: sizes.button,
    height: 'auto',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  next: { flex: 1 },
}));
