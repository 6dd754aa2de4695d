import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { groupByAffectedCoin, replayQuantities } from '../../src/features/portfolio/quantities.js';
import { listTransactions } from '../portfolio/portfolioRequests.js';
import {
  createBinanceCsv,
  createBinanceLedgerCsv,
  createCoinbaseCsv,
  createKrakenLedgerCsv,
  createSheetCsv,
  importCsv,
  previewCsv,
  previewHoldings,
} from './importRequests.js';
import { useImportServer } from './useImportServer.js';

const { server, user } = useImportServer();

describe('a sell that earlier rows do not cover', () => {
  const sellCsv = createSheetCsv('2024-01-10,buy,ETH,1,2000,', '2024-03-10,sell,ETH,3,3500,');
  const earlierCsv = createSheetCsv('2023-01-10,buy,ETH,1.5,1000,');

  it('gets an opening balance at its own price', async () => {
    expect(await previewCsv(user, sellCsv)).toMatchObject({
      holdingsAfter: [],
      addedRows: [
        { line: 2 },
        { line: 3, side: 'sell' },
        { line: 3, addition: 'opening_balance', quantity: '2', price: '3500' },
      ],
    });
  });

  it("names the opening balance in the user's language", async () => {
    await importCsv(
      { ...user, post: (path, body) => user.post(path, body, { 'Accept-Language': 'de' }) },
      sellCsv,
    );
    expect(await listTransactions(user)).toContainEqual(
      expect.objectContaining({ quantity: '2', note: 'Anfangsbestand' }),
    );
  });

  it('has its opening balance reduced by a later import of the earlier buys', async () => {
    await importCsv(user, sellCsv);
    expect(await previewCsv(user, earlierCsv)).toMatchObject({
      holdingsAfter: [],
      replacedOpeningBalanceCount: 1,
      addedRows: [{ addition: 'opening_balance', quantity: '0.5' }, { quantity: '1.5' }],
    });
  });

  it('keeps an opening balance that the user has edited', async () => {
    await importCsv(user, sellCsv);
    const opening = (await listTransactions(user)).find(({ quantity }) => quantity === '2');
    await user.patch(`/v1/transactions/${opening?.id}`, { changes: { price: '800' } });
    expect(await previewHoldings(user, earlierCsv)).toEqual({ ethereum: '1.5' });
  });
});

describe('a dollar stablecoin', () => {
  it('is cash in a file of trades', async () => {
    const csv = createBinanceCsv('2024-01-16 10:00:00,ETHUSDT,SELL,2000,1ETH,2000USDT,');
    expect(await previewHoldings(user, csv)).toEqual({});
  });

  it('is a holding in a ledger, and spending more than is held draws on outside cash', async () => {
    const csv = createBinanceLedgerCsv(
      '2024-01-15 10:00:00,Deposit,USDT,500',
      '2024-01-16 10:00:00,Transaction Buy,ETH,1',
      '2024-01-16 10:00:00,Transaction Spend,USDT,-2000',
      '2024-01-17 10:00:00,Transaction Sold,ETH,-0.5',
      '2024-01-17 10:00:00,Transaction Revenue,USDT,1100',
    );
    const { holdingsAfter, addedRows } = await previewCsv(user, csv);
    expect(holdingsAfter).toMatchObject([
      { coinId: 'ethereum', quantity: '0.5' },
      { coinId: 'tether', quantity: '1100' },
    ]);
    expect(addedRows.filter(({ addition }) => addition)).toMatchObject([
      { addition: 'outside_cash', quantity: '1500' },
    ]);
  });
});

describe('a withdrawal', () => {
  const withdrawalCsv = createKrakenLedgerCsv(
    'L1,R1,2024-02-02 09:00:00,trade,ZUSD,-40000,0',
    'L2,R1,2024-02-02 09:00:00,trade,XXBT,1,0',
    'L3,R2,2024-02-03 09:00:00,withdrawal,XXBT,-0.75,0.001',
  );
  const depositCsv = createCoinbaseCsv('a,2024-02-03 10:00:00 UTC,Receive,BTC,0.75,USD,$43000,,');

  it("goes to the user's own wallet, so only its fee leaves", async () => {
    expect(await previewHoldings(user, withdrawalCsv)).toEqual({ bitcoin: '0.999' });
  });

  it('leaves the portfolio when the user says so', async () => {
    expect(await previewHoldings(user, withdrawalCsv, { areWithdrawalsExternal: true })).toEqual({
      bitcoin: '0.249',
    });
  });

  it.each([
    ['before', withdrawalCsv, depositCsv],
    ['after', depositCsv, withdrawalCsv],
  ])('is returned by a deposit elsewhere, when imported %s it', async (_order, firstCsv, secondCsv) => {
    await importCsv(user, firstCsv);
    expect(await previewHoldings(user, secondCsv)).toEqual({ bitcoin: '0.999' });
  });
});

it('stores the previewed holdings and never a negative one, after any sequence of files', async () => {
  const rowArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom('', ' 09:00', ' 17:00'),
      fc.constantFrom('buy', 'sell', 'deposit', 'withdrawal', 'payment', 'reward'),
      fc.integer({ min: 1, max: 9 }),
    )
    .map(([day, time, side, quantity]) => `2024-03-0${day}${time},${side},ETH,${quantity},100,`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(rowArbitrary, { minLength: 1, maxLength: 6 }), { minLength: 2, maxLength: 3 }),
      async (files) => {
        const owner = await server.createUser();
        for (const rows of files) {
          const { ethereum: expectedQuantity = '0' } = await previewHoldings(owner, createSheetCsv(...rows));
          await importCsv(owner, createSheetCsv(...rows));
          const replay = replayQuantities(
            'ethereum',
            groupByAffectedCoin(await listTransactions(owner)).get('ethereum') ?? [],
          );
          expect(replay.shortfalls).toEqual([]);
          expect(replay.quantity.toFixed()).toBe(expectedQuantity);
        }
      },
    ),
    { seed: 20270111, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 15) },
  );
});
