import { nativeModules } from '../../test/nativeModules';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { createBackgroundFetch } from './backgroundFetch';

const { RNBackgroundFetch } = nativeModules;

function registerTask(task = jest.fn(async () => undefined)) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const reportError = jest.fn();
  const backgroundFetch = createBackgroundFetch({ reportError });
  backgroundFetch.register(task);
  backgroundFetch.schedule();
  const [, getHeadlessTask] = registerSpy.mock.lastCall;
  return { task, reportError, headlessTask: getHeadlessTask() };
}

async function emitFetchEvent(event) {
  DeviceEventEmitter.emit('fetch', event);
  await new Promise(setImmediate);
}

it('keeps running after the app is closed or the phone restarts', () => {
  registerTask();

  expect(RNBackgroundFetch.configure).toHaveBeenCalledWith(
    expect.objectContaining({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true }),
  );
});

it('configures the task in a start without UI on iOS only', () => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

  createBackgroundFetch({ reportError: jest.fn() }).register(jest.fn());

  expect(RNBackgroundFetch.configure).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

describe.each([
  ['a fetch event', (_registration, event) => emitFetchEvent(event)],
  ['the headless task', ({ headlessTask }, event) => headlessTask(event)],
])('%s', (_name, deliver) => {
  it('runs the task and finishes', async () => {
    const registration = registerTask();

    await deliver(registration, { taskId: 'wake', timeout: false });

    expect(registration.task).toHaveBeenCalledTimes(1);
    expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('wake');
  });

  it('reports a failed task and finishes', async () => {
    const registration = registerTask(jest.fn().mockRejectedValue(new Error('Task failed')));

    await deliver(registration, { taskId: 'wake', timeout: false });

    expect(registration.reportError).toHaveBeenCalled();
    expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('wake');
  });

  it('finishes at once on a timeout', async () => {
    const registration = registerTask();

    await deliver(registration, { taskId: 'wake', timeout: true });

    expect(registration.task).not.toHaveBeenCalled();
    expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('wake');
  });
});
