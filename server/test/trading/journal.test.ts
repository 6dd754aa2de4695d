import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;
let tradeId: string;

const saveJournal = (changes: object) => trader.patch(`/v1/mock/trades/${tradeId}/journal`, changes);

async function publishHourlyPrices(prices: string[]) {
  for (const ethereum of prices) {
    server.clock.advance(HOUR_MS);
    await publishPrices(server, { ethereum });
  }
}

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  trader = await createTrader(server);
  const plan = { stopPriceUsd: '90', targetPriceUsd: '130', setupTag: 'dip', entryNote: 'Held twice' };
  tradeId = (await trader.buyCoin('ethereum', { quantity: '10', ...plan })).body.trade.id;
  await publishHourlyPrices(['108', '95']);
  await trader.sellCoin('ethereum');
});

describe('the journal', () => {
  it('keeps the fields that a change omits', async () => {
    await saveJournal({ exitNote: 'Too early' });
    expect(await trader.getTrade(tradeId)).toMatchObject({
      setupTag: 'dip',
      entryNote: 'Held twice',
      exitNote: 'Too early',
    });
  });

  it('clears a null tag and a blank note', async () => {
    expect((await saveJournal({ setupTag: null, entryNote: ' \n' })).body).toEqual({
      setupTag: null,
      entryNote: null,
      exitNote: null,
    });
  });

  it('refuses a note of 501 characters', async () => {
    expect((await saveJournal({ exitNote: 'x'.repeat(501) })).status).toBe(400);
  });
});

describe('the chart of a closed trade', () => {
  it('covers the holding period and its margin, and no later price', async () => {
    server.clock.advance(HOUR_MS / 2);
    await publishPrices(server, { ethereum: '97' });
    await publishHourlyPrices(['120']);
    const { points } = (await trader.get(`/v1/mock/trades/${tradeId}/chart`)).body;
    expect(points).toMatchObject([
      { priceUsd: '100' },
      { priceUsd: '108' },
      { priceUsd: '95' },
      { priceUsd: '97' },
    ]);
  });

  it('passes through the fills and the best moment without any stored sample', async () => {
    await server.dependencies.pool.query('DELETE FROM price_points');
    const { points } = (await trader.get(`/v1/mock/trades/${tradeId}/chart`)).body;
    expect(points).toMatchObject([{ priceUsd: '100' }, { priceUsd: '108' }, { priceUsd: '95' }]);
  });
});

describe('the export', () => {
  const exportRows = async () =>
    parse((await trader.get('/v1/mock/trade-export')).body.csv, { bom: true, columns: true });

  it('lists a trade with its plan, result and notes', async () => {
    await saveJournal({ exitNote: 'Two lines,\n"quoted"' });
    expect(await exportRows()).toMatchObject([
      {
        'Coin ID': 'ethereum',
        'P/L USDT': '-50',
        Exit: 'manual',
        'Planned risk USDT': '100',
        'R multiple': '-0.5',
        'Plan followed': 'yes',
        Reason: 'dip',
        'Note before': 'Held twice',
        'Note after': 'Two lines,\n"quoted"',
        Archived: 'no',
      },
    ]);
  });

  it('keeps a note that looks like a formula as text', async () => {
    await saveJournal({ exitNote: '=1+1' });
    expect(await exportRows()).toMatchObject([{ 'Note after': "'=1+1" }]);
  });

  it('includes archived trades and omits open positions', async () => {
    await trader.post('/v1/mock/reset');
    await trader.buyCoin('ethereum', { quantity: '1' });
    expect(await exportRows()).toMatchObject([{ Archived: 'yes' }]);
  });

  it('lists each of 2,500 trades with one exit time once', async () => {
    await server.dependencies.pool.query(`
      INSERT INTO mock_trades
      SELECT (jsonb_populate_record(original, jsonb_build_object('id', gen_random_uuid(), 'entry_note', number))).*
      FROM mock_trades AS original, generate_series(2, 2500) AS number`);
    const rows = (await exportRows()) as Record<string, string>[];
    expect(rows).toHaveLength(2500);
    expect(new Set(rows.map((row) => row['Note before'])).size).toBe(2500);
  });
});
