import { randomUUID } from 'node:crypto';
import { toDecimal } from '../../../src/decimal.js';
import { DAY_MS, HOUR_MS } from '../../../src/durations.js';
import { saveAlert } from '../../../src/features/alerts/alertService.js';
import { evaluateAlerts } from '../../../src/features/alerts/evaluateAlerts.js';
import { getSimulatedPrice } from '../../prices/simulatedPrices.js';
import { DEMO_USER_ID } from '../seedAccounts.js';
import type { PastEvent } from './replay.js';

const FIRED_COIN_ID = 'solana';

function createAlertEvent(coinId: string, timeMs: number, target: string): PastEvent {
  const time = new Date(timeMs);
  const direction = Number(target) > Number(getSimulatedPrice(coinId, time)) ? 'above' : 'below';
  const key = { userId: DEMO_USER_ID, id: randomUUID() };
  return {
    timeMs,
    run: (dependencies) => saveAlert(dependencies, key, { coinId, direction, target, active: true }, time),
  };
}

/** One alert that fired some hours ago, and three that wait at a distance from the current price. */
export function createAlertEvents(nowMs: number): PastEvent[] {
  const createdAtMs = nowMs - 2 * DAY_MS;
  const quotedAt = new Date(nowMs - 7 * HOUR_MS);
  const crossing = {
    coinId: FIRED_COIN_ID,
    previousPriceUsd: getSimulatedPrice(FIRED_COIN_ID, new Date(createdAtMs)),
    priceUsd: getSimulatedPrice(FIRED_COIN_ID, quotedAt),
  };
  const roundTowardPrevious =
    Number(crossing.priceUsd) > Number(crossing.previousPriceUsd) ? Math.floor : Math.ceil;
  const waitingAlerts = Object.entries({ bitcoin: 1.08, ethereum: 0.9, dogecoin: 1.2 }).map(
    ([coinId, priceRatio]) => {
      const target = Number(getSimulatedPrice(coinId, new Date(nowMs))) * priceRatio;
      return createAlertEvent(coinId, nowMs, toDecimal(Number(target.toPrecision(3))));
    },
  );
  return [
    createAlertEvent(
      FIRED_COIN_ID,
      createdAtMs,
      toDecimal(roundTowardPrevious(Number(crossing.priceUsd) * 2) / 2),
    ),
    {
      timeMs: quotedAt.getTime(),
      run: ({ database }) =>
        evaluateAlerts(database, { quotedAt, priceChanges: [crossing], tradableQuotes: [crossing] }),
    },
    ...waitingAlerts,
  ];
}
