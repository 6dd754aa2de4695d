import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { LessonButton } from './LessonButton';

it("opens the lesson of a recommendation's habit", async () => {
  const { onNavigate } = await renderScreen(() => <LessonButton findingCode="post_loss_size_increase" />);

  await pressButton('Lesson');

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Lesson', params: { lessonId: 'revenge_trading' } }),
  );
});
