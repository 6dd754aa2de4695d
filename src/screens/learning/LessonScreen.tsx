import { useState } from 'react';
import uuid from 'react-native-uuid';
import type { LessonId } from '../../api/generated';
import { ScreenContainer } from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { resultQueued } from '../../store/learning/unsentResultsSlice';
import { LessonFinish } from './LessonFinish';
import { LessonSteps } from './LessonSteps';

/** The end is a param of the route, so that a sign-in that starts there returns there after a restart. */
export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>) {
  const { lessonId, completionId } = route.params;
  return (
    <ScreenContainer testID="lesson-screen">
      {completionId ? (
        <LessonFinish
          lessonId={lessonId}
          completionId={completionId}
          onOpenLesson={(nextId) => navigation.replaceParams({ lessonId: nextId })}
        />
      ) : (
        <LessonAttempt
          key={lessonId}
          lessonId={lessonId}
          onFinish={(id) => navigation.setParams({ completionId: id })}
        />
      )}
    </ScreenContainer>
  );
}

type LessonAttemptProps = { lessonId: LessonId; onFinish: (completionId: string) => void };

function LessonAttempt({ lessonId, onFinish }: LessonAttemptProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const userId = useCurrentUser()?.id ?? null;
  const [completionId] = useState(() => uuid.v4());

  function finishLesson() {
    dispatch(resultQueued({ type: 'lesson', id: completionId, lessonId, userId }));
    haptics.trigger('success');
    onFinish(completionId);
  }

  return <LessonSteps lessonId={lessonId} onFinish={finishLesson} />;
}
