import { describe, expect, it } from 'vitest';
import { createRowReader, readText } from '../../../../../test/import/readText.js';

describe('trade history', () => {
  const readRows = createRowReader('Date(UTC),Pair,Side,Price,Executed,Amount,Fee');

  it.each(['USDT', 'USDC', 'USD', 'BUSD', 'FDUSD'])('counts the quote %s as cash', (quote) => {
    expect(readRows(`2025-03-04 08:00:00,DOT${quote},BUY,4.5,10DOT,45${quote},0BNB`).movements).toMatchObject(
      [
        {
          asset: { symbol: 'DOT', quantity: '10' },
          price: { amount: '4.5', currency: quote },
          counter: null,
          fee: null,
        },
      ],
    );
  });

  it('separates a quantity and a fee from a symbol that starts with a digit', () => {
    expect(
      readRows('2025-03-04 08:00:00,1INCHUSDT,BUY,0.25,401INCH,10USDT,0.041INCH').movements,
    ).toMatchObject([
      { asset: { symbol: '1INCH', quantity: '40' }, fee: { symbol: '1INCH', quantity: '0.04' } },
    ]);
  });

  it('reads a trade against another coin, with a fee in a third', () => {
    expect(readRows('2025-03-04 08:00:00,SOLETH,BUY,0.06,5SOL,0.3ETH,0.002BNB').movements).toMatchObject([
      { price: null, counter: { symbol: 'ETH', quantity: '0.3' }, fee: { symbol: 'BNB', quantity: '0.002' } },
    ]);
  });

  it('reads grouped digits before a unit', () => {
    expect(
      readRows('2025-03-04 08:00:00,ADATRY,BUY,25.5,"1,000ADA","25,500.00TRY",0TRY').movements,
    ).toMatchObject([{ asset: { quantity: '1000' }, price: { amount: '25.5', currency: 'TRY' } }]);
  });

  it('reads a two-digit year as coming first', () => {
    expect(readRows('24-03-12 08:00:00,DOTUSDT,BUY,4.5,10DOT,45USDT,').movements[0]?.timestamp.date).toBe(
      '2024-03-12',
    );
  });

  it('skips the purchase of a stablecoin as cash', () => {
    expect(readRows('2025-03-04 08:00:00,USDTTRY,BUY,36,10USDT,360TRY,').skippedRows).toMatchObject([
      { reason: 'cash' },
    ]);
  });

  it.each([
    ['Date(UTC)', undefined, '2025-03-04T08:00:00Z'],
    ['Date(UTC+3)', undefined, '2025-03-04T05:00:00Z'],
    ['Time', 'Binance-Spot-202603230400(UTC--6).csv', '2025-03-04T14:00:00Z'],
  ])('reads the zone of the column %s in the file %s', (column, fileName, expected) => {
    const text = `${column},Pair,Side,Price,Executed,Amount\n2025-03-04 08:00:00,DOTUSDT,BUY,4.5,10DOT,45USDT`;
    expect(readText(text, { fileName }).movements[0]?.timestamp.utcMs).toBe(Date.parse(expected));
  });

  it.each([
    'Tiempo,Par,Lado,Precio,Ejecutado,Cantidad,Tarifa',
    'Tarih(UTC),Çift,Taraf,Fiyat,Gerçekleşen,Tutar,Komisyon',
  ])('reads the header %s', (header) => {
    expect(
      createRowReader(header)('2025-03-04 08:00:00,DOTUSDT,BUY,4.5,10DOT,45USDT,0.01DOT').movements,
    ).toMatchObject([{ asset: { quantity: '10' }, price: { amount: '4.5' }, fee: { quantity: '0.01' } }]);
  });
});

it.each([
  ['ETHBUSD', 'ETH', 'BUSD'],
  ['BNBBUSD', 'BNB', 'BUSD'],
  ['BNBUSD', 'BNB', 'USD'],
])('splits the market %s into %s and %s', (market, symbol, currency) => {
  const readRows = createRowReader('Date(UTC),Market,Type,Price,Amount,Total,Fee,Fee Coin');
  expect(readRows(`2020-05-01 10:00:00,${market},BUY,200,2,400,0.01,BNB`).movements).toMatchObject([
    { asset: { symbol, quantity: '2' }, price: { amount: '200', currency }, fee: { symbol: 'BNB' } },
  ]);
});

describe('order history', () => {
  const readRows = createRowReader(
    'Time,OrderNo,Pair,Type¹,Side,Order Price,Order Amount,Time,Executed²,Average Price,Trading total³,Status',
  );

  it('reads the filled part of a cancelled order, at its time of execution', () => {
    expect(
      readRows(
        '2025-03-04 08:00:00,1,ETHUSDT,Limit,BUY,2000,3ETH,2025-03-06 09:00:00,1ETH,1990,1990USDT,CANCELED',
      ).movements,
    ).toMatchObject([
      { timestamp: { date: '2025-03-06' }, asset: { quantity: '1' }, price: { amount: '1990' } },
    ]);
  });

  it('skips an order that was never filled', () => {
    expect(
      readRows('2025-03-04 08:00:00,1,ETHUSDT,Limit,BUY,2000,3ETH,,0ETH,0,0USDT,NEW').skippedRows,
    ).toMatchObject([{ reason: 'not_a_trade', text: 'NEW' }]);
  });
});

it('reads the fees of the fills that an older order history lists below an order', () => {
  const { movements } = createRowReader(
    'Date(UTC),Pair,Type,Order Price,Order Amount,AvgTrading Price,Filled,Total,status',
  )(
    '2020-03-19 17:00:00,ETHUSDT,BUY,0.0,2,120.5,2,241,Filled',
    ',Date(UTC),Trading Price,Filled,Total,Fee,,,',
    ',2020-03-19 17:00:00,120.5,2,241,0.015BNB,,,',
  );
  expect(movements).toMatchObject([
    { kind: 'trade', asset: { symbol: 'ETH', quantity: '2' } },
    { kind: 'fee', asset: { symbol: 'BNB', quantity: '0.015' } },
  ]);
});

describe('convert history', () => {
  const readRows = createRowReader('Date,Wallet,Pair,Type,Sell,Buy,Price,Inverse Price,Date Updated,Status');

  it('reads a conversion into a stablecoin as a sell', () => {
    expect(
      readRows('2025-03-04 08:00:00,Spot,ETHUSDT,Instant,0.5 ETH,1000 USDT,,,,Successful').movements,
    ).toMatchObject([
      { side: 'sell', asset: { symbol: 'ETH', quantity: '0.5' }, price: { amount: '2000' }, counter: null },
    ]);
  });

  it('adds nothing for a failed conversion', () => {
    expect(
      readRows('2025-03-04 08:00:00,Spot,ETHUSDT,Instant,0.5 ETH,1000 USDT,,,,Failed').movements,
    ).toEqual([]);
  });
});

it.each([
  ['Date(UTC+0),Coin,Network,Amount,Address,TXID,Status', '0.5,a,t,Completed', { side: 'buy', fee: null }],
  [
    'Date(UTC+0),Coin,Network,Amount,Fee,Address,TXID,Status',
    '0.5,0.001,a,t,Completed',
    { side: 'sell', fee: { symbol: 'ETH' } },
  ],
])('reads a transfer under %s', (header, cells, expected) => {
  expect(createRowReader(header)(`2025-03-04 08:00:00,ETH,ERC20,${cells}`).movements).toMatchObject([
    { kind: 'transfer', ...expected },
  ]);
});

describe('transaction history', () => {
  const readRows = createRowReader('User_ID,UTC_Time,Account,Operation,Coin,Change,Remark');
  const readChanges = (...changes: string[]) =>
    readRows(...changes.map((change) => `1,2025-03-04 08:00:00,Spot,${change}`));

  it('pairs the fills of one second by size', () => {
    const { movements } = readChanges(
      'Transaction Buy,ETH,2,',
      'Transaction Spend,USDT,-2000,',
      'Transaction Fee,ETH,-0.002,',
      'Transaction Buy,ETH,1,',
      'Transaction Fee,ETH,-0.001,',
      'Transaction Spend,USDT,-4002,',
    );
    expect(
      movements.map(({ asset, price, fee }) => ({
        quantity: asset.quantity,
        price: price?.amount,
        fee: fee?.quantity,
      })),
    ).toEqual([
      { quantity: '2', price: '2001', fee: '0.002' },
      { quantity: '1', price: '2000', fee: '0.001' },
    ]);
  });

  it('gives the summed fee to the largest fill when a fill has no fee row', () => {
    const { movements } = readChanges(
      'Transaction Buy,ADA,5000,',
      'Transaction Spend,USDT,-2500,',
      'Transaction Fee,ADA,-5,',
      'Transaction Buy,ADA,0.1,',
      'Transaction Spend,USDT,-0.05,',
    );
    expect(movements).toMatchObject([
      { asset: { quantity: '5000' }, fee: { quantity: '5' } },
      { asset: { quantity: '0.1' }, fee: null },
    ]);
  });

  it('treats a stablecoin as a holding', () => {
    expect(readChanges('Transaction Sold,ETH,-1,', 'Transaction Revenue,USDT,2000,').movements).toMatchObject(
      [{ side: 'sell', asset: { symbol: 'ETH' }, counter: { symbol: 'USDT', quantity: '2000' } }],
    );
  });

  it('joins the sides of a conversion that are a second apart', () => {
    expect(
      readRows(
        '1,2025-03-04 08:00:00,Spot,Binance Convert,SOL,1,',
        '1,2025-03-04 08:00:01,Spot,Binance Convert,EUR,-80,',
      ).movements,
    ).toMatchObject([{ asset: { symbol: 'SOL' }, price: { amount: '80', currency: 'EUR' } }]);
  });

  it('keeps every side of a dust conversion that cannot be paired', () => {
    const { movements } = readChanges(
      'Small Assets Exchange BNB,ADA,-2,',
      'Small Assets Exchange BNB,DOT,-0.1,',
      'Small Assets Exchange BNB,BNB,0.004,',
    );
    expect(movements).toMatchObject([
      { kind: 'conversion', side: 'sell', asset: { symbol: 'ADA' } },
      { kind: 'conversion', side: 'sell', asset: { symbol: 'DOT' } },
      { kind: 'conversion', side: 'buy', asset: { symbol: 'BNB' } },
    ]);
  });

  it.each([
    ['Simple Earn Flexible Interest,SOL,0.1,', 'reward', 'buy'],
    ['Deposit,SOL,1,', 'transfer', 'buy'],
    ['Withdraw,SOL,-1,', 'transfer', 'sell'],
    ['Send,SOL,-1,', 'payment', 'sell'],
    ['P2P Trading,USDT,-100,', 'conversion', 'sell'],
    ['BNB Fee Deduction,BNB,-0.1,', 'fee', 'sell'],
    ['Realized Profit and Loss,USDT,-5,', 'payment', 'sell'],
  ])('reads %s as a %s', (change, kind, side) => {
    expect(readChanges(change).movements).toMatchObject([{ kind, side }]);
  });

  it.each([
    'Simple Earn Flexible Subscription,SOL,-1,',
    'Transfer Between Main and Funding Wallet,SOL,1,',
    'Staking Purchase,DOT,-1,',
    'Simple Earn Flexible - Rewards Income,SOL,0.1,',
    'Savings distribution,LDBTC,1,',
  ])('skips %s as a move within the exchange', (change) => {
    expect(readChanges(change).skippedRows).toMatchObject([{ reason: 'transfer' }]);
  });

  it.each([
    'Identifiant utilisateur,Durée,Compte,Opération,Jeton,Change,Remarque',
    'ID do Usuário,Tempo,Conta,Operação,Moeda,Alterar,Observação',
  ])('reads the header %s', (header) => {
    expect(createRowReader(header)('1,25-03-04 08:00:00,Spot,Deposit,SOL,1,').movements).toMatchObject([
      { asset: { symbol: 'SOL' } },
    ]);
  });
});
