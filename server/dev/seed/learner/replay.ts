import type { Dependencies } from '../../../src/dependencies.js';

/** One step of the demo learner's past. `run` receives dependencies whose clock stands at `timeMs`. */
export interface PastEvent {
  timeMs: number;
  run(dependencies: Dependencies): Promise<unknown>;
}

export async function replayEvents(dependencies: Dependencies, events: PastEvent[]): Promise<void> {
  for (const event of events.toSorted((first, second) => first.timeMs - second.timeMs)) {
    await event.run({ ...dependencies, clock: { now: () => new Date(event.timeMs) } });
  }
}
