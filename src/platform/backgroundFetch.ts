import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch, CrashReporter } from '../services/PlatformServices';

const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundFetch(crashReporter: CrashReporter): BackgroundFetch {
  return {
    register(task) {
      // The system wakes an app less often when it leaves a task unfinished.
      const finishTask = (taskId: string) => NativeBackgroundFetch.finish(taskId);

      async function runTask(taskId: string) {
        await task().catch((error: unknown) => crashReporter.reportError(error));
        finishTask(taskId);
      }

      // Android runs this one when the app has no activity.
      NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );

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
        // iOS rejects when the user has switched Background App Refresh off, which is no fault of the app.
        .catch(() => undefined);
    },
  };
}
