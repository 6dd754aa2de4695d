import { describe, expect, it } from 'vitest';
import { splitKrakenPair } from './exchangeNotation.js';
import { parseTradeFile } from './parseTradeFile.js';

const createParser = (header: string) => (row: string) => parseTradeFile(Buffer.from(`${header}\n${row}`));

describe('Coinbase', () => {
  const parseRow = createParser(
    'Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Notes',
  );

  it('reads a sell with a negative quantity', () => {
    expect(
      parseRow('2025-03-04 08:00:00 UTC,Advanced Trade Sell,SOL,-2.5,USD,$140.10,').trades,
    ).toMatchObject([
      {
        side: 'sell',
        symbol: 'SOL',
        quantity: '2.5',
        priceUsd: '140.1',
        date: '2025-03-04',
        counterAsset: null,
      },
    ]);
  });

  it('reads a conversion as a sell with the received coin', () => {
    expect(
      parseRow('2025-03-04 08:00:00 UTC,Convert,SOL,2,USD,$140,"Converted 2 SOL to 1,400.5 DOGE"').trades,
    ).toMatchObject([{ side: 'sell', symbol: 'SOL', counterAsset: { symbol: 'DOGE', quantity: '1400.5' } }]);
  });

  it.each([
    ['Receive', '', 'transfer'],
    ['Learning Reward', '', 'not_a_trade'],
    ['Convert', 'Converted 1 ETH to 1 ETH2', 'transfer'],
  ])('skips %s %s as %s', (type, note, reason) => {
    expect(parseRow(`2025-03-04 08:00:00 UTC,${type},ETH,1,USD,$2000,${note}`).skippedRows).toMatchObject([
      { line: 2, reason },
    ]);
  });
});

describe('Binance', () => {
  const parseRow = createParser('Date(UTC),Pair,Side,Price,Executed,Amount,Fee');

  it.each(['USDT', 'USDC', 'USD'])('counts a %s price as USD', (quote) => {
    expect(parseRow(`2025-03-04 08:00:00,DOT${quote},BUY,4.5,10DOT,45${quote},0BNB`).trades).toMatchObject([
      { symbol: 'DOT', quantity: '10', priceUsd: '4.5', isPriceEstimated: false },
    ]);
  });

  it('separates a quantity from a symbol that starts with a digit', () => {
    expect(parseRow('2025-03-04 08:00:00,1INCHUSDT,BUY,0.25,401INCH,10USDT,0BNB').trades).toMatchObject([
      { symbol: '1INCH', quantity: '40' },
    ]);
  });

  it('leaves a trade against another coin to be estimated', () => {
    expect(parseRow('2025-03-04 08:00:00,SOLETH,BUY,0.06,5SOL,0.3ETH,0BNB').trades).toMatchObject([
      { priceUsd: null, isPriceEstimated: true, counterAsset: { symbol: 'ETH', quantity: '0.3' } },
    ]);
  });
});

describe('Kraken', () => {
  const parseRow = createParser('pair,time,type,price,cost,vol,margin');

  it.each([
    ['XXBTZUSD', 'BTC', 'USD'],
    ['XETHXXBT', 'ETH', 'BTC'],
    ['XTZUSD', 'XTZ', 'USD'],
    ['DOTUSD', 'DOT', 'USD'],
    ['XDGEUR', 'DOGE', 'EUR'],
    ['USDTZUSD', 'USDT', 'USD'],
    ['SOL/USDC', 'SOL', 'USDC'],
  ])('splits %s into %s and %s', (pair, base, quote) => {
    expect(splitKrakenPair(pair)).toEqual({ base, quote });
  });

  it('reads a spot trade', () => {
    expect(
      parseRow('XXBTZUSD,2025-03-04 08:00:00.1234,buy,80000.00000,800.00000,0.01000000,0.00000').trades,
    ).toMatchObject([{ symbol: 'BTC', quantity: '0.01', priceUsd: '80000' }]);
  });

  it('skips a margin trade', () => {
    expect(parseRow('XXBTZUSD,2025-03-04 08:00:00,buy,80000,800,0.01,160').skippedRows).toMatchObject([
      { reason: 'not_a_trade' },
    ]);
  });
});

describe('Delta', () => {
  const parseRow = createParser(
    'Date,Way,Base amount,Base currency (name),Base type,Quote amount,Quote currency,Notes',
  );

  it('derives the unit price from the total', () => {
    expect(
      parseRow('2025-03-04 20:00:00-05:00,BUY,4,TON (Toncoin),CRYPTO,14,USD,Monthly').trades,
    ).toMatchObject([
      { symbol: 'TON', coinName: 'Toncoin', priceUsd: '3.5', date: '2025-03-04', note: 'Monthly' },
    ]);
  });

  it('skips a stock', () => {
    expect(parseRow('2025-03-04,BUY,4,LINK,STOCK,14,USD,').skippedRows).toMatchObject([
      { reason: 'not_a_trade', text: 'STOCK' },
    ]);
  });
});
