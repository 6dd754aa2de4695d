import type { Database } from '../../db/database.js';
import { evaluateAlerts } from '../alerts/evaluateAlerts.js';
import { trackExcursions } from '../trading/excursions.js';

export interface PriceChange {
  coinId: string;
  previousPriceUsd: string;
  priceUsd: string;
}

export interface Snapshot {
  quotedAt: Date;
  /** The accepted quotes that are not stale and differ from the coin's previous price. */
  priceChanges: PriceChange[];
}

type SnapshotStep = (transaction: Database, snapshot: Snapshot) => Promise<void>;

/** Run in this order inside each snapshot's SQL transaction, after its quotes are written. */
export const snapshotSteps: SnapshotStep[] = [trackExcursions, evaluateAlerts];
