import { useListFinishedLessonsQuery } from '../api/lessonsApi';
import { useAppSelector, useCurrentUser } from '../hooks';
import { selectFinishedLessonIds } from './selectors';

/** `finishedIds` is available at once and offline; `query` adds the lessons finished on the user's other phones. */
export function useFinishedLessons() {
  const user = useCurrentUser();
  const query = useListFinishedLessonsQuery(undefined, { skip: !user });
  return { finishedIds: useAppSelector(selectFinishedLessonIds), query };
}
