import type { LessonId } from '../../src/api/generated';
import { LESSON_IDS } from '../../src/domain/learning/lessonIds';
import { LESSONS } from '../../src/domain/learning/lessons';
import type { AppDriver } from '../support/AppDriver';
import { dragSlider, finishLesson, skipCards } from '../support/lessons';
import type { Scenes } from '../support/scenes';

async function openLearnTab(app: AppDriver) {
  await app.start();
  await app.navigate('Progress', { tab: 'learn' });
  await app.page.getByText('The basics').waitFor();
}

async function openLesson(app: AppDriver, lessonId: LessonId, cardIndex = 0) {
  await app.start();
  await app.navigate('Lesson', { lessonId });
  await app.page.getByText('Key idea').waitFor();
  await skipCards(app, cardIndex);
}

async function openPicture(app: AppDriver, lessonId: LessonId) {
  await openLesson(app, lessonId, LESSONS[lessonId].cardOrder.indexOf('picture'));
  await app.page.getByTestId('lesson-picture').waitFor();
}

async function openFinishView(app: AppDriver) {
  await openLesson(app, 'stop_loss');
  await finishLesson(app, 'stop_loss');
}

export const scenes: Scenes = {
  async learn(app) {
    await app.signInAsDemo();
    await openLearnTab(app);
    await app.page.getByText('4 of 4').waitFor();
  },
  learnGuest: openLearnTab,
  concept: (app) => openLesson(app, 'market_cap'),
  example: (app) => openLesson(app, 'position_size', 1),
  ...Object.fromEntries(LESSON_IDS.map((id) => [`picture-${id}`, (app: AppDriver) => openPicture(app, id)])),
  async longestFigures(app) {
    await openPicture(app, 'scams');
    await dragSlider(app, 'max');
  },
  async question(app) {
    await openLesson(app, 'market_cap', 4);
    await app.page.getByTestId('option-c').click();
    await app.pressButton('Continue');
    await app.page.getByTestId('option-b').click();
    await app.page.getByTestId('option-a').click();
  },
  finishGuest: openFinishView,
  async finishWithXp(app) {
    await app.signUp();
    await app.page.route('**/v1/lesson-completions/*', (route) =>
      route.fulfill({ json: { lessonId: 'stop_loss', xpLines: [{ taskType: 'finish_lesson', xp: 15 }] } }),
    );
    await openFinishView(app);
    await app.page.getByText('+15 XP').waitFor();
  },
  async finishOffline(app) {
    await app.signUp();
    await openLesson(app, 'stop_loss');
    await app.setOnline(false);
    await finishLesson(app, 'stop_loss');
  },
};
