import { useState } from 'react';
import uuid from 'react-native-uuid';
import type { LessonId } from '../../api/generated';
import { ScreenContainer } from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { lessonFinished } from '../../store/learning/lessonSlices';
import { LessonFinish } from './LessonFinish';
import { LessonSteps } from './LessonSteps';

export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>) {
  const { lessonId } = route.params;
  return (
    <ScreenContainer testID="lesson-screen">
      <LessonAttempt
        key={lessonId}
        lessonId={lessonId}
        onOpenLesson={(nextId) => navigation.setParams({ lessonId: nextId })}
      />
    </ScreenContainer>
  );
}

type LessonAttemptProps = { lessonId: LessonId; onOpenLesson: (lessonId: LessonId) => void };

function LessonAttempt({ lessonId, onOpenLesson }: LessonAttemptProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const userId = useCurrentUser()?.id ?? null;
  const [completionId] = useState(() => uuid.v4());
  const [isFinished, setIsFinished] = useState(false);

  function finishLesson() {
    dispatch(lessonFinished({ id: completionId, lessonId, userId }));
    haptics.trigger('success');
    setIsFinished(true);
  }

  return isFinished ? (
    <LessonFinish lessonId={lessonId} completionId={completionId} onOpenLesson={onOpenLesson} />
  ) : (
    <LessonSteps lessonId={lessonId} onFinish={finishLesson} />
  );
}
