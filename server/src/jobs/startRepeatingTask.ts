/** Runs `task` now and every `intervalMs`, skipping an interval while the last run is unfinished. `task` must not reject. */
export function startRepeatingTask(task: () => Promise<void>, intervalMs: number) {
  let currentRun: Promise<void> | undefined;
  const runUnlessBusy = () => (currentRun ??= task().finally(() => (currentRun = undefined)));
  const timer = setInterval(() => void runUnlessBusy(), intervalMs);
  return {
    firstRun: runUnlessBusy(),
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}
