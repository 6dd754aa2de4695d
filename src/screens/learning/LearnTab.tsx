import { useNavigation } from '@react-navigation/native';
import { ScreenScroll } from '../../components/common';
import { GoalCard } from '../../components/feedback/GoalCard';
import { LessonGroupList } from '../../components/learning/LessonGroupList';
import { ReplayCard } from '../../components/replay/ReplayCard';
import { useFinishedLessons } from '../../store/learning/useFinishedLessons';
import { useRefreshWhileVisible } from '../progress/useRefreshWhileVisible';

/** Needs neither an account nor a connection, so it has no loading or error state. */
export function LearnTab() {
  const navigation = useNavigation();
  const { finishedIds, query } = useFinishedLessons();
  useRefreshWhileVisible(query);
  return (
    <ScreenScroll testID="learn-tab">
      <ReplayCard />
      <GoalCard />
      <LessonGroupList
        finishedIds={finishedIds}
        onSelect={(lessonId) => navigation.navigate('Lesson', { lessonId })}
      />
    </ScreenScroll>
  );
}
