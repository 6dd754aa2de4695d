import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { getCoin } from '../markets/coinRepository.js';
import { recordActivity } from '../progress/recordActivity.js';
import type { PriceAlert, PriceAlertInput } from './schemas.js';
import { priceAlerts, type PriceAlertRow } from './tables.js';

export const MAX_ACTIVE_ALERT_COUNT = 20;
const MAX_ALERT_COUNT = 100;

interface AlertKey {
  userId: string;
  id: string;
}

const matchAlert = ({ userId, id }: AlertKey) => and(eq(priceAlerts.userId, userId), eq(priceAlerts.id, id));

function serializeAlert(row: PriceAlertRow): PriceAlert {
  return { ...row, firedAt: row.firedAt?.toISOString() ?? null, createdAt: row.createdAt.toISOString() };
}

export async function listAlerts(database: Database, userId: string): Promise<PriceAlert[]> {
  const rows = await database
    .select()
    .from(priceAlerts)
    .where(eq(priceAlerts.userId, userId))
    .orderBy(desc(priceAlerts.createdAt), priceAlerts.id);
  return rows.map(serializeAlert);
}

function checkLimits(otherAlerts: PriceAlert[], input: PriceAlertInput): void {
  if (input.active && otherAlerts.filter(({ active }) => active).length >= MAX_ACTIVE_ALERT_COUNT) {
    throw new ApiError(409, 'active_alert_limit_reached', { limit: MAX_ACTIVE_ALERT_COUNT });
  }
  if (otherAlerts.length >= MAX_ALERT_COUNT)
    throw new ApiError(409, 'alert_limit_reached', { limit: MAX_ALERT_COUNT });
}

function hasSameCondition(alert: PriceAlert, input: PriceAlertInput): boolean {
  return (
    alert.coinId === input.coinId &&
    alert.direction === input.direction &&
    new Big(alert.target).eq(input.target)
  );
}

export function saveAlert(
  dependencies: UserTransactionDependencies,
  key: AlertKey,
  input: PriceAlertInput,
  now: Date,
): Promise<PriceAlert> {
  return runInUserTransaction(dependencies, key.userId, async (transaction) => {
    // Refuses an unknown coin.
    await getCoin(transaction, input.coinId);
    const alerts = await listAlerts(transaction, key.userId);
    const storedAlert = alerts.find(({ id }) => id === key.id.toLowerCase());
    checkLimits(
      alerts.filter((alert) => alert !== storedAlert),
      input,
    );

    const keepsFiredAt = storedAlert && !input.active && hasSameCondition(storedAlert, input);
    const fields = keepsFiredAt ? input : { ...input, firedAt: null, firedPriceUsd: null };
    const rows = await transaction
      .insert(priceAlerts)
      .values({ ...key, ...fields, createdAt: now })
      .onConflictDoUpdate({ target: [priceAlerts.userId, priceAlerts.id], set: fields })
      .returning();
    if (!storedAlert) await recordActivity(transaction, key.userId, { type: 'alert_created' }, now);
    return serializeAlert(getSingleRow(rows));
  });
}

export async function deleteAlert(database: Database, key: AlertKey): Promise<void> {
  await database.delete(priceAlerts).where(matchAlert(key));
}
