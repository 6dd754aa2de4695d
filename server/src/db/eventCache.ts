import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies.js';

export interface EventCache<Value> {
  /** The last loaded value, which stays available during a database outage. The first call loads it. */
  getValue(): Promise<Value>;
  /** Resolves once a load that started after this call has finished. */
  reloadValue(): Promise<Value>;
}

/** A value held in memory on each instance and reloaded whenever `topic` is published. */
export function createEventCache<Value>(
  { eventBus, logger }: Pick<Dependencies, 'eventBus' | 'logger'>,
  topic: string,
  loadValue: () => Promise<Value>,
): EventCache<Value> {
  const runSerially = pLimit(1);
  let current: { value: Value } | undefined;
  let queuedLoad: Promise<Value> | undefined;

  // Loads run one at a time, so an older result never replaces a newer one, and at most one waits.
  function reloadValue(): Promise<Value> {
    queuedLoad ??= runSerially(async () => {
      queuedLoad = undefined;
      current = { value: await loadValue() };
      return current.value;
    });
    return queuedLoad;
  }

  eventBus.subscribe(topic, () => {
    reloadValue().catch((error: unknown) => logger.warn({ error, topic }, 'Cache reload failed'));
  });

  return { getValue: () => (current ? Promise.resolve(current.value) : reloadValue()), reloadValue };
}
