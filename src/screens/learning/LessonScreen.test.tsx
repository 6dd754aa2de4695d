import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton, runAndFlush } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { LESSON_IDS } from '../../domain/learning/lessonIds';
import { LESSONS } from '../../domain/learning/lessons';
import { useResultUpload } from '../../store/learning/useResultUpload';
import { languageChanged } from '../../store/preferencesSlice';
import { LessonScreen } from './LessonScreen';

const SAVE_ROUTE = 'PUT /v1/lesson-completions/:id';
const params = { lessonId: 'loss_asymmetry' };

async function skipCards(cardCount: number) {
  for (let index = 0; index < cardCount; index += 1) await pressButton('Continue');
}

async function finishLesson() {
  await skipCards(4);
  await pressButton('300%');
  await pressButton('Continue');
  await pressButton('750 USDT');
  await pressButton('Finish lesson');
}

function SignedInLessonScreen(props) {
  useResultUpload();
  return <LessonScreen {...props} />;
}

function renderSignedIn(saveResponse, finishedIds = []) {
  const device = createFakeDevice();
  device.api.on(SAVE_ROUTE, saveResponse);
  device.api.on('GET /v1/finished-lessons', { lessonIds: finishedIds });
  return renderScreen(SignedInLessonScreen, { device, params, user: createUser() });
}

it('recalculates the picture and its summary when the slider moves', async () => {
  await renderScreen(LessonScreen, { params });
  await skipCards(2);

  fireEvent(screen.getByTestId('lesson-slider'), 'valueChange', 20);

  expect(screen.getByTestId('lesson-caption')).toHaveTextContent('50,000 USDT falls to 40,000 USDT');
  expect(screen.getByTestId('lesson-picture')).toHaveAccessibleName('You lose, −20%. You then need, +25%');
});

it.each(LESSON_IDS)('fills every placeholder in the picture of %s', async (lessonId) => {
  await renderScreen(LessonScreen, { params: { lessonId } });

  await skipCards(LESSONS[lessonId].cardOrder.indexOf('picture'));

  expect(screen.getByTestId('lesson-picture')).toHaveAccessibleName(/\d/);
  expect(screen.queryByText(/{{/)).toBeNull();
});

it('explains a wrong answer and does not continue', async () => {
  await renderScreen(LessonScreen, { params });
  await skipCards(4);

  await pressButton('100%');

  expect(screen.getByTestId('option-b')).toHaveTextContent(/Not quite.*doubles your 250 USDT to 500 USDT/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('explains the correct answer and continues', async () => {
  await renderScreen(LessonScreen, { params });
  await skipCards(4);

  await pressButton('300%');

  expect(screen.getByTestId('option-c')).toHaveTextContent(/Correct.*four times as much/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('keeps an answer while the user rereads a card', async () => {
  await renderScreen(LessonScreen, { params });
  await skipCards(4);
  await pressButton('300%');

  await pressButton('Previous step');
  await pressButton('Continue');

  expect(screen.getByTestId('option-c')).toHaveTextContent(/Correct/);
});

it('follows a change of language, in texts and figures', async () => {
  const { store } = await renderScreen(LessonScreen, { params });
  await skipCards(2);

  await runAndFlush(() => store.dispatch(languageChanged('de')));

  expect(screen.getByTestId('lesson-caption')).toHaveTextContent('50.000 USDT fallen auf 25.000 USDT');
});

it('counts the lesson of a guest, and offers an account', async () => {
  await renderScreen(LessonScreen, { params });

  await finishLesson();

  expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens the next lesson at its first card', async () => {
  await renderScreen(LessonScreen, { params });
  await finishLesson();

  await pressButton('Next lesson');

  expect(screen.getByText('Decide your exit before you buy')).toBeOnTheScreen();
});

it('shows the XP of a completed task', async () => {
  await renderSignedIn({ ...params, xpLines: [{ taskType: 'finish_lesson', xp: 15 }] });

  await finishLesson();

  expect(await screen.findByText('+15 XP')).toBeOnTheScreen();
});

it('says that the lesson is kept when its request fails', async () => {
  await renderSignedIn(failWithNetworkError);

  await finishLesson();

  expect(await screen.findByText(/It will be added to your account/)).toBeOnTheScreen();
});

it('offers no next lesson after the last unfinished one', async () => {
  await renderSignedIn(
    { ...params, xpLines: [] },
    LESSON_IDS.filter((id) => id !== params.lessonId),
  );

  await finishLesson();

  expect(await screen.findByText('12 of 12')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next lesson' })).toBeNull();
});
