import type { LessonId } from '../../src/api/generated';
import { QUESTION_KEYS } from '../../src/domain/learning/lesson';
import { LESSONS } from '../../src/domain/learning/lessons';
import type { AppDriver } from './AppDriver';

export async function skipCards(app: AppDriver, cardCount: number) {
  for (let index = 0; index < cardCount; index += 1) await app.pressButton('Continue');
}

/** Takes the open lesson from its first card to its finish view. */
export async function finishLesson(app: AppDriver, lessonId: LessonId) {
  const { cardOrder, correctOptions } = LESSONS[lessonId];
  await skipCards(app, cardOrder.length);
  for (const questionKey of QUESTION_KEYS) {
    await app.page.getByTestId(`option-${correctOptions[questionKey]}`).click();
    await app.pressButton(/^(Continue|Finish lesson)$/);
  }
  await app.page.getByText('Lesson finished', { exact: true }).waitFor();
}

/** Drags the picture's slider beyond one end of its track. */
export async function dragSlider(app: AppDriver, end: 'min' | 'max') {
  const { mouse } = app.page;
  const slider = app.page.getByTestId('lesson-slider');
  await slider.hover();
  const box = await slider.boundingBox();
  if (!box) throw new Error('The slider is not visible');
  await mouse.down();
  await mouse.move(end === 'min' ? box.x - 10 : box.x + box.width + 10, box.y + box.height / 2, { steps: 3 });
  await mouse.up();
}
