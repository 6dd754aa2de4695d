import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';

const REDENOMINATION_LOCK_KEY = sql`hashtext('redenomination')`;

/**
 * Waits for a running redenomination, and blocks the next one until `transaction` ends. A write that depends on stored
 * prices or quantities calls it first, so that it reads and writes them in one unit.
 */
export async function blockRedenominations(transaction: Database): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock_shared(${REDENOMINATION_LOCK_KEY})`);
}

/** Waits for the callers of `blockRedenominations`, and blocks new ones until `transaction` ends. */
export async function lockForRedenomination(transaction: Database): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(${REDENOMINATION_LOCK_KEY})`);
}
