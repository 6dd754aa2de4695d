import { Platform } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch, CrashReporter } from '../services/PlatformServices';

const MINIMUM_INTERVAL_MINUTES = 15;

// The system wakes an app less often when it leaves a task unfinished.
const finishTask = (taskId: string) => NativeBackgroundFetch.finish(taskId);

export function createBackgroundFetch(crashReporter: CrashReporter): BackgroundFetch {
  let registeredTask: (() => Promise<void>) | undefined;

  async function runTask(taskId: string) {
    await registeredTask?.().catch((error: unknown) => crashReporter.reportError(error));
    finishTask(taskId);
  }

  function configureTask() {
    NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
      },
      runTask,
      finishTask,
    )
      // iOS rejects when the user has switched Background App Refresh off, which is not an error to report.
      .catch(() => undefined);
  }

  return {
    register(task) {
      registeredTask = task;
      // Android runs this one when the app has no activity.
      NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );
      // iOS has no headless task: a background launch renders no UI, and delivers its event to this listener.
      if (Platform.OS === 'ios') configureTask();
    },
    schedule() {
      // On Android, `configure` reschedules the job, which cancels a running one.
      if (Platform.OS === 'android') configureTask();
    },
  };
}
