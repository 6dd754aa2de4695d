import type pg from 'pg';

const HEARTBEAT_INTERVAL_MS = 1000;
const MAX_MISSED_HEARTBEAT_COUNT = 8;

/**
 * Sends `query` every second until `client` ends, and calls `onTimeout` when connecting or answering takes over 8 s.
 * Call it before `client.connect()`. It counts intervals, not time, so that an event-loop stall is not a timeout.
 */
export function startHeartbeat(client: pg.Client, query: string, onTimeout: () => void): void {
  let isWaiting = true;
  let missedCount = 0;

  function recordAnswer() {
    isWaiting = false;
    missedCount = 0;
  }

  const timer = setInterval(() => {
    if (isWaiting) {
      missedCount += 1;
      if (missedCount === MAX_MISSED_HEARTBEAT_COUNT) onTimeout();
      return;
    }
    isWaiting = true;
    // A failed query is not an answer; the connection then either ends or times out.
    client.query(query).then(recordAnswer, () => undefined);
  }, HEARTBEAT_INTERVAL_MS);
  client.once('connect', recordAnswer);
  client.once('end', () => clearInterval(timer));
}
