import { act } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { runAndFlush } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { lessonsApi } from '../api/lessonsApi';
import { endSession, startSession } from '../session/sessionThunks';
import { selectFinishedLessonIds } from './selectors';
import { resultQueued } from './unsentResultsSlice';
import { useResultUpload } from './useResultUpload';

const SAVE_ROUTE = 'PUT /v1/lesson-completions/:id';
const REPLAY_ROUTE = 'PUT /v1/replay-results/:id';
const ada = createUser();
const bob = createUser({ id: '00000000-0000-4000-8000-0000000000b0', email: 'bob@example.com' });

const finishCandles = (userId: string | null, id = 'completion-1') =>
  resultQueued({ type: 'lesson', id, lessonId: 'candles', userId });
const finishReplay = (userId: string | null, id = 'replay-1') =>
  resultQueued({
    type: 'replay',
    id,
    userId,
    result: {
      scenarioId: null,
      startDate: '2020-01-11',
      returnPct: 0,
      holdingReturnPct: 0,
      tradeCount: 0,
      randomBaselinePercentile: null,
    },
  });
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

    expect(store.getState().unsentResults).toEqual([]);
  });

  it('is replaced when the lesson is finished again', async () => {
    const { store } = await openStore();
    store.dispatch(finishCandles(null));

    store.dispatch(finishCandles(null, 'completion-2'));

    expect(store.getState().unsentResults).toMatchObject([{ id: 'completion-2' }]);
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

describe('useResultUpload', () => {
  function Uploader() {
    useResultUpload();
    return null;
  }

  async function renderUploader() {
    const device = createFakeDevice();
    device.api.on(SAVE_ROUTE, ({ body }) => ({ ...body, xpLines: [] }));
    device.api.on(REPLAY_ROUTE, undefined);
    const { store } = await renderScreen(Uploader, { device, user: ada });
    const listSentIds = () =>
      [SAVE_ROUTE, REPLAY_ROUTE].flatMap((route) =>
        device.api.getRequests(route).map(({ params }) => params.id),
      );
    const signIn = (user) =>
      runAndFlush(() => store.dispatch(startSession(device.accounts.createSession(user))));
    return { device, store, listSentIds, signIn };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sends each result once after a reconnection', async () => {
    const { device, store, listSentIds } = await renderUploader();
    await runAndFlush(() => device.setOnline(false));
    await runAndFlush(() => {
      store.dispatch(finishCandles(ada.id));
      store.dispatch(finishReplay(ada.id));
    });

    await runAndFlush(() => device.setOnline(true));
    await act(flushPromises);

    expect(listSentIds()).toEqual(['completion-1', 'replay-1']);
    expect(store.getState()).toMatchObject({ unsentResults: [], savedLessonIds: ['candles'] });
  });

  describe.each([
    ['a lesson', SAVE_ROUTE, finishCandles],
    ['a replay', REPLAY_ROUTE, finishReplay],
  ])('with %s', (_name, route, finishAs) => {
    it('repeats the same id after a lost response', async () => {
      const { device, store, listSentIds } = await renderUploader();
      device.api.on(route, failWithNetworkError);
      await runAndFlush(() => store.dispatch(finishAs(ada.id, 'lost')));

      await runAndFlush(() => jest.advanceTimersByTime(30_000));

      expect(listSentIds()).toEqual(['lost', 'lost']);
    });

    it('drops a refused result, so that later ones proceed', async () => {
      const { device, store } = await renderUploader();
      device.api.on(route, () => createErrorResponse(400, 'invalid_request'));

      await runAndFlush(() => store.dispatch(finishAs(ada.id)));

      expect(store.getState().unsentResults).toEqual([]);
    });

    it("keeps it through another user's session, and sends it at its own user's next sign-in", async () => {
      const { device, store, listSentIds, signIn } = await renderUploader();
      await runAndFlush(() => device.setOnline(false));
      await runAndFlush(() => store.dispatch(finishAs(ada.id, 'own')));
      await signIn(bob);

      await runAndFlush(() => device.setOnline(true));
      expect(listSentIds()).toEqual([]);

      await signIn(ada);
      expect(listSentIds()).toEqual(['own']);
    });
  });

  it('keeps a saved lesson when an older list arrives', async () => {
    const { device, store } = await renderUploader();
    await runAndFlush(() => store.dispatch(finishCandles(ada.id)));
    device.api.on('GET /v1/finished-lessons', { lessonIds: [] });

    await runAndFlush(() => store.dispatch(listFinishedLessons()));

    expect(selectFinishedLessonIds(store.getState())).toEqual(['candles']);
  });
});
