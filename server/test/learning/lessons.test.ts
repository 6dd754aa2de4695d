import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const finishLesson = (user, lessonId: string, id = randomUUID()) =>
  user.put(`/v1/lesson-completions/${id}`, { lessonId });
const listFinishedIds = async (user) => (await user.get('/v1/finished-lessons')).body.lessonIds;
const getProgress = async (user) => (await user.get('/v1/progress')).body;
const findLessonTask = async (user) =>
  (await getProgress(user)).tasks.find(({ type }) => type === 'finish_lesson');

async function advanceToLessonTask(user) {
  do server.clock.advance(DAY_MS);
  while (!(await findLessonTask(user)));
}

it('lists each finished lesson once', async () => {
  const user = await server.createUser();
  for (const lessonId of ['scams', 'candles', 'scams']) await finishLesson(user, lessonId);

  expect(await listFinishedIds(user)).toEqual(['candles', 'scams']);
});

it("keeps users' lessons apart, even under one completion id", async () => {
  const [ada, bob] = [await server.createUser(), await server.createUser()];
  const id = randomUUID();

  await finishLesson(ada, 'scams', id);
  await finishLesson(bob, 'candles', id);

  expect(await listFinishedIds(bob)).toEqual(['candles']);
});

it('refuses an unknown lesson', async () => {
  const user = await server.createUser();

  expect((await finishLesson(user, 'astrology')).status).toBe(400);
});

it('counts a lesson once toward achievements, also when two phones finish it at once', async () => {
  const user = await server.createUser();

  await Promise.all([finishLesson(user, 'scams'), finishLesson(user, 'scams')]);

  expect((await getProgress(user)).achievements.find(({ code }) => code === 'lessons_12')).toMatchObject({
    progress: 1,
  });
});

it("returns the XP of the day's task, also for a repeated lesson", async () => {
  const user = await server.createUser();
  await finishLesson(user, 'scams');
  await advanceToLessonTask(user);

  const response = await finishLesson(user, 'scams');

  expect(response.body).toEqual({ lessonId: 'scams', xpLines: [{ taskType: 'finish_lesson', xp: 15 }] });
});

it("answers a repeated id as before, without completing a later day's task", async () => {
  const user = await server.createUser();
  const id = randomUUID();
  await advanceToLessonTask(user);
  const firstResponse = await finishLesson(user, 'scams', id);
  await advanceToLessonTask(user);

  const secondResponse = await finishLesson(user, 'scams', id);

  expect(secondResponse.body).toEqual(firstResponse.body);
  expect(await findLessonTask(user)).toMatchObject({ done: false });
});
