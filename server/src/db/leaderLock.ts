import type pg from 'pg';

/**
 * A session advisory lock. PostgreSQL frees it when the holder's connection ends, or when the holder has not called
 * `tryAcquireLock` for `idleTimeoutMs`, so another instance takes over.
 */
export function createLeaderLock(pool: pg.Pool, name: string, idleTimeoutMs: number) {
  let heldClient: pg.PoolClient | undefined;

  function releaseLock(): void {
    // Destroying the connection releases the lock.
    heldClient?.release(true);
    heldClient = undefined;
  }

  async function isStillHeld(): Promise<boolean> {
    try {
      return Boolean(await heldClient?.query('SELECT'));
    } catch {
      releaseLock();
      return false;
    }
  }

  async function tryAcquireLock(): Promise<boolean> {
    if (await isStillHeld()) return true;
    const client = await pool.connect();
    try {
      const { rowCount } = await client.query(
        "SELECT set_config('idle_session_timeout', $2, false) WHERE pg_try_advisory_lock(hashtext($1))",
        [name, idleTimeoutMs],
      );
      if (rowCount) heldClient = client;
      return heldClient !== undefined;
    } finally {
      if (!heldClient) client.release();
    }
  }

  return { tryAcquireLock, releaseLock };
}
