import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRowSubquery } from '../../src/db/createRowSubquery.js';
import { getSingleRow } from '../../src/db/rows.js';
import { users } from '../../src/features/accounts/tables.js';
import { userProgress, userStatistics } from '../../src/features/progress/tables.js';
import { mockAccounts, mockTrades } from '../../src/features/trading/tables.js';
import { useTestServer } from '../support/useTestServer.js';

const TIME = new Date('2027-01-06T12:34:56.789Z');
const LONG_DECIMAL = '12345678901234567890.12345678901234567890';

const server = useTestServer();

const TRADE = {
  coinId: 'bitcoin',
  resetCount: 0,
  status: 'open',
  quantity: '0.00000001',
  costUsdt: LONG_DECIMAL,
  entryAt: TIME,
  entryNote: '{"text": "that looks like JSON"}',
  wasStopLowered: true,
  worstReturnPct: -0.1 - 0.2,
  maxFavorablePrice: '1',
  maxFavorableAt: TIME,
  maxAdversePrice: '1',
  maxAdverseAt: TIME,
};

describe('createRowSubquery', () => {
  it.each([
    ['mock_trades', mockTrades, TRADE],
    ['mock_accounts', mockAccounts, { cashUsdt: LONG_DECIMAL, lastOrderAt: TIME }],
    ['user_progress', userProgress, { taskDate: '2027-01-06', taskDayEndsAt: TIME }],
    ['user_statistics', userStatistics, { totalHoldMs: 2 ** 40, bestTradePnlUsdt: '-0.10' }],
  ])('reads a row of %s as Drizzle does', async (_name, table, columns) => {
    const { id: userId } = await server.createUser();
    const expectedRow = getSingleRow(
      await server.database
        .insert(table)
        .values({ ...columns, userId })
        .returning(),
    );
    const row = createRowSubquery(table)(eq(table.userId, userId));
    expect(await server.database.select({ row }).from(users)).toStrictEqual([{ row: expectedRow }]);
  });

  it('gives null when no row matches', async () => {
    const { id: userId } = await server.createUser();
    const row = createRowSubquery(mockAccounts)(eq(mockAccounts.userId, userId));
    expect(await server.database.select({ row }).from(users)).toEqual([{ row: null }]);
  });
});
