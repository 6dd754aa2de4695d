import { stringify } from 'csv-stringify/sync';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { escapeFormula } from '../../../formulaEscaping.js';
import { coins } from '../../markets/tables.js';
import { getAccount } from '../accountRepository.js';
import type { MockTrade } from '../schemas.js';
import { serializeTrade } from '../serializers.js';
import { mockTrades, type MockTradeRow } from '../tables.js';

const PAGE_SIZE = 1000;
const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ } as const;

type ExportedTrade = MockTrade & { symbol: string; isArchived: boolean };

const formatBoolean = (value: boolean) => (value ? 'yes' : 'no');

const COLUMNS: Record<string, (trade: ExportedTrade) => string | number | null> = {
  Symbol: (trade) => escapeFormula(trade.symbol.toUpperCase()),
  'Coin ID': (trade) => escapeFormula(trade.coinId),
  'Entry time': (trade) => trade.entryAt,
  'Exit time': (trade) => trade.exitAt,
  Quantity: (trade) => trade.quantity,
  'Entry price USDT': (trade) => trade.entryPrice,
  'Exit price USDT': (trade) => trade.exitPrice,
  'Cost USDT': (trade) => trade.costUsdt,
  'P/L USDT': (trade) => trade.pnlUsdt,
  Exit: (trade) => trade.exitReason,
  'First stop USDT': (trade) => trade.firstStopPriceUsd,
  'Last stop USDT': (trade) => trade.stopPriceUsd,
  'Target USDT': (trade) => trade.targetPriceUsd,
  'Planned risk USDT': (trade) => trade.plannedRiskUsdt,
  'R multiple': (trade) => trade.rMultiple,
  'Plan followed': (trade) => (trade.firstStopPriceUsd === null ? null : formatBoolean(trade.isPlanFollowed)),
  Reason: (trade) => trade.setupTag,
  'Note before': (trade) => escapeFormula(trade.entryNote ?? ''),
  'Note after': (trade) => escapeFormula(trade.exitNote ?? ''),
  Archived: (trade) => formatBoolean(trade.isArchived),
};

function findClosedTradePage(database: Database, userId: string, after: MockTradeRow | undefined) {
  const { resetCount, exitAt, id } = mockTrades;
  return database
    .select({ ...getTableColumns(mockTrades), symbol: coins.symbol })
    .from(mockTrades)
    .leftJoin(coins, eq(coins.id, mockTrades.coinId))
    .where(
      and(
        eq(mockTrades.userId, userId),
        isNotNull(exitAt),
        after && sql`(${resetCount}, ${exitAt}, ${id}) > ${[after.resetCount, after.exitAt, after.id]}`,
      ),
    )
    .orderBy(resetCount, exitAt, id)
    .limit(PAGE_SIZE);
}

/** Every closed trade, archived ones included, oldest first. It is written in pages, so other requests run between them. */
export async function exportTrades(database: Database, userId: string): Promise<string> {
  const account = await getAccount(database, userId);
  // Without the BOM, Excel reads the notes in a legacy code page.
  let csv = stringify([Object.keys(COLUMNS)], { ...CSV_OPTIONS, bom: true });
  let page = await findClosedTradePage(database, userId, undefined);
  while (page.length > 0) {
    const trades = page.map((row) => ({
      ...serializeTrade(row),
      symbol: row.symbol ?? row.coinId,
      isArchived: row.resetCount < account.resetCount,
    }));
    csv += stringify(
      trades.map((trade) => Object.values(COLUMNS).map((getValue) => getValue(trade))),
      CSV_OPTIONS,
    );
    page = await findClosedTradePage(database, userId, page.at(-1));
  }
  return csv;
}
