import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { getCoin } from '../markets/coinRepository.js';
import { findCurrentRates } from '../markets/exchangeRates/service.js';
import { blockRedenominations } from '../markets/redenomination/redenominationLock.js';
import { recordActivity } from '../progress/recordActivity.js';
import type { AlertCondition, PriceAlert, PriceAlertInput, PriceAlertUpdate } from './schemas.js';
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

function checkLimits(otherAlerts: PriceAlert[], isActive: boolean): void {
  if (isActive && otherAlerts.filter(({ active }) => active).length >= MAX_ACTIVE_ALERT_COUNT) {
    throw new ApiError(409, 'active_alert_limit_reached', { limit: MAX_ACTIVE_ALERT_COUNT });
  }
  if (otherAlerts.length >= MAX_ALERT_COUNT)
    throw new ApiError(409, 'alert_limit_reached', { limit: MAX_ALERT_COUNT });
}

function hasSameCondition(first: AlertCondition, second: AlertCondition): boolean {
  return (
    first.coinId === second.coinId &&
    first.direction === second.direction &&
    new Big(first.target).eq(second.target) &&
    (first.currency ?? 'USD') === (second.currency ?? 'USD')
  );
}

/** Refuses an unknown coin, and a currency whose price could never be evaluated. */
async function checkCondition(
  transaction: Database,
  { coinId, currency = 'USD' }: AlertCondition,
): Promise<void> {
  await getCoin(transaction, coinId);
  if (currency !== 'USD' && !(await findCurrentRates(transaction)).has(currency))
    throw new ApiError(422, 'exchange_rate_unavailable', { currency });
}

/** Returns the alert of `key`, if there is one, and the user's other alerts. */
async function partitionAlerts(transaction: Database, key: AlertKey) {
  const alerts = await listAlerts(transaction, key.userId);
  const storedAlert = alerts.find(({ id }) => id === key.id.toLowerCase());
  return { storedAlert, otherAlerts: alerts.filter((alert) => alert !== storedAlert) };
}

const UNFIRED_FIELDS = { firedAt: null, firedPriceUsd: null };

export function saveAlert(
  dependencies: UserTransactionDependencies,
  key: AlertKey,
  input: PriceAlertInput,
  now: Date,
): Promise<PriceAlert> {
  return runInUserTransaction(dependencies, key.userId, async (transaction) => {
    await blockRedenominations(transaction);
    await checkCondition(transaction, input);
    const { storedAlert, otherAlerts } = await partitionAlerts(transaction, key);
    checkLimits(otherAlerts, input.active);

    // The first release's app sends no currency when it switches an alert.
    const defaultCurrency =
      storedAlert && new Big(storedAlert.target).eq(input.target) ? storedAlert.currency : 'USD';
    const alert = { currency: defaultCurrency, ...input };
    const keepsFiredAt = storedAlert && !alert.active && hasSameCondition(storedAlert, alert);
    const fields = keepsFiredAt ? alert : { ...alert, ...UNFIRED_FIELDS };
    const rows = await transaction
      .insert(priceAlerts)
      .values({ ...key, ...fields, createdAt: now })
      .onConflictDoUpdate({ target: [priceAlerts.userId, priceAlerts.id], set: fields })
      .returning();
    if (!storedAlert) await recordActivity(transaction, key.userId, { type: 'alert_created' }, now);
    return serializeAlert(getSingleRow(rows));
  });
}

/** Writes only the given fields, and never creates an alert. */
export function updateAlert(
  dependencies: UserTransactionDependencies,
  key: AlertKey,
  { active, condition, expectedCondition }: PriceAlertUpdate,
): Promise<PriceAlert> {
  return runInUserTransaction(dependencies, key.userId, async (transaction) => {
    await blockRedenominations(transaction);
    const { storedAlert, otherAlerts } = await partitionAlerts(transaction, key);
    if (!storedAlert) throw new ApiError(404, 'alert_not_found');
    const newCondition =
      condition && !hasSameCondition(storedAlert, condition)
        ? { currency: 'USD' as const, ...condition }
        : undefined;
    if (!newCondition && active === undefined) return storedAlert;
    if (newCondition && expectedCondition && !hasSameCondition(storedAlert, expectedCondition))
      throw new ApiError(409, 'alert_changed');
    if (newCondition) await checkCondition(transaction, newCondition);
    checkLimits(otherAlerts, active ?? storedAlert.active);

    const rows = await transaction
      .update(priceAlerts)
      .set({ active, ...newCondition, ...((active || newCondition) && UNFIRED_FIELDS) })
      .where(matchAlert(key))
      .returning();
    return serializeAlert(getSingleRow(rows));
  });
}

export function deleteAlert(dependencies: UserTransactionDependencies, key: AlertKey): Promise<void> {
  return runInUserTransaction(dependencies, key.userId, async (transaction) => {
    await transaction.delete(priceAlerts).where(matchAlert(key));
  });
}
