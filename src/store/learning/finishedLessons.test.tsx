import { act } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { runAndFlush } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { lessonsApi } from '../api/lessonsApi';
import { endSession, startSession } from '../session/sessionThunks';
import { lessonFinished } from './lessonSlices';
import { selectFinishedLessonIds } from './selectors';
import { useLessonUpload } from './useLessonUpload';

const SAVE_ROUTE = 'PUT /v1/lesson-completions/:id';
const ada = createUser();
const bob = createUser({ id: '00000000-0000-4000-8000-0000000000b0', email: 'bob@example.com' });

const finishCandles = (userId: string | null, id = 'completion-1') =>
  lessonFinished({ id, lessonId: 'candles', userId });
const listFinishedLessons = () => lessonsApi.endpoints.listFinishedLessons.initiate();

async function openStore(user?) {
  const device = createFakeDevice();
  const store = await device.openStore({ user });
  return {
    device,
    store,
    getFinishedIds: () => selectFinishedLessonIds(store.getState()),
    signIn: (nextUser) => store.dispatch(startSession(device.accounts.createSession(nextUser))),
  };
}

describe('an unsent completion', () => {
  it("survives a guest's restart", async () => {
    const { device, store } = await openStore();
    store.dispatch(finishCandles(null));

    await device.restart();

    expect(selectFinishedLessonIds((await device.openStore()).getState())).toEqual(['candles']);
  });

  it('passes from a guest to the user who signs in', async () => {
    const { store, signIn, getFinishedIds } = await openStore();
    store.dispatch(finishCandles(null));

    await signIn(ada);

    expect(getFinishedIds()).toEqual(['candles']);
  });

  it('passes from a guest to the first user only', async () => {
    const { store, signIn, getFinishedIds } = await openStore();
    store.dispatch(finishCandles(null));
    await signIn(ada);

    await signIn(bob);

    expect(getFinishedIds()).toEqual([]);
  });

  it('is hidden from the guest after a sign-out', async () => {
    const { store, getFinishedIds } = await openStore(ada);
    store.dispatch(finishCandles(ada.id));

    await store.dispatch(endSession('signedOut'));

    expect(getFinishedIds()).toEqual([]);
  });

  it("returns at its user's next sign-in", async () => {
    const { store, signIn, getFinishedIds } = await openStore(ada);
    store.dispatch(finishCandles(ada.id));
    await signIn(bob);

    await signIn(ada);

    expect(getFinishedIds()).toEqual(['candles']);
  });

  it('is removed with a deleted account', async () => {
    const { store } = await openStore(ada);
    store.dispatch(finishCandles(ada.id));

    await store.dispatch(endSession('deleted'));

    expect(store.getState().unsentLessonCompletions).toEqual([]);
  });

  it('is replaced when the lesson is finished again', async () => {
    const { store } = await openStore();
    store.dispatch(finishCandles(null));

    store.dispatch(finishCandles(null, 'completion-2'));

    expect(store.getState().unsentLessonCompletions).toMatchObject([{ id: 'completion-2' }]);
  });
});

describe("the server's list", () => {
  async function openWithList(lessonIds: string[]) {
    const context = await openStore(ada);
    context.device.api.on('GET /v1/finished-lessons', { lessonIds });
    await context.store.dispatch(listFinishedLessons());
    return context;
  }

  it('ignores a lesson that this release lacks', async () => {
    const { getFinishedIds } = await openWithList(['future_lesson', 'scams']);

    expect(getFinishedIds()).toEqual(['scams']);
  });

  it('survives a restart into an updated app', async () => {
    const { device } = await openWithList(['scams']);

    await device.restart();
    device.services.appVersion = '99.0.0';

    expect(selectFinishedLessonIds((await device.openStore()).getState())).toEqual(['scams']);
  });

  it('is hidden from the next user', async () => {
    const { signIn, getFinishedIds } = await openWithList(['scams']);

    await signIn(bob);

    expect(getFinishedIds()).toEqual([]);
  });
});

describe('useLessonUpload', () => {
  function Uploader() {
    useLessonUpload();
    return null;
  }

  async function renderUploader() {
    const device = createFakeDevice();
    device.api.on(SAVE_ROUTE, ({ body }) => ({ ...body, xpLines: [] }));
    const { store } = await renderScreen(Uploader, { device, user: ada });
    const listSentIds = () => device.api.getRequests(SAVE_ROUTE).map(({ params }) => params.id);
    return { device, store, listSentIds };
  }

  afterEach(() => jest.useRealTimers());

  it('sends each completion once after a reconnection', async () => {
    const { device, store, listSentIds } = await renderUploader();
    await runAndFlush(() => device.setOnline(false));
    await runAndFlush(() => {
      store.dispatch(finishCandles(ada.id));
      store.dispatch(lessonFinished({ id: 'completion-2', lessonId: 'scams', userId: ada.id }));
    });

    await runAndFlush(() => device.setOnline(true));
    await act(flushPromises);

    expect(listSentIds()).toEqual(['completion-1', 'completion-2']);
    expect(store.getState()).toMatchObject({
      unsentLessonCompletions: [],
      savedLessonIds: ['candles', 'scams'],
    });
  });

  it('repeats the same id after a lost response', async () => {
    const { device, store, listSentIds } = await renderUploader();
    jest.useFakeTimers();
    device.api.on(SAVE_ROUTE, failWithNetworkError);
    await runAndFlush(() => store.dispatch(finishCandles(ada.id)));

    await runAndFlush(() => jest.advanceTimersByTime(30_000));

    expect(listSentIds()).toEqual(['completion-1', 'completion-1']);
  });

  it("does not send another user's completion", async () => {
    const { store, listSentIds } = await renderUploader();

    await runAndFlush(() => store.dispatch(finishCandles(bob.id)));

    expect(listSentIds()).toEqual([]);
  });

  it('keeps a saved lesson when an older list arrives', async () => {
    const { device, store } = await renderUploader();
    await runAndFlush(() => store.dispatch(finishCandles(ada.id)));
    device.api.on('GET /v1/finished-lessons', { lessonIds: [] });

    await runAndFlush(() => store.dispatch(listFinishedLessons()));

    expect(selectFinishedLessonIds(store.getState())).toEqual(['candles']);
  });
});
