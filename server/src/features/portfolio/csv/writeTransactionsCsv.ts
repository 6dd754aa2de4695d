import { stringify } from 'csv-stringify/sync';
import type { TransactionFields } from '../schemas.js';
import { escapeFormula } from '../../../formulaEscaping.js';

type ExportedTransaction = TransactionFields & { symbol: string };

// A lone 1.234 could be a grouped 1234 to the importer; 1.2340 cannot.
const disambiguateDecimal = (decimal: string) =>
  /^[1-9]\d{0,2}\.\d{3}$/.test(decimal) ? `${decimal}0` : decimal;

function getSideText({ kind, side, isExternal }: TransactionFields): string {
  if (kind !== 'transfer') return kind === 'trade' ? side : kind;
  if (side === 'buy') return 'deposit';
  return isExternal ? 'payment' : 'withdrawal';
}

// The columns up to Note are those of version 1, in their order.
const COLUMNS: Record<string, (transaction: ExportedTransaction) => string> = {
  Date: ({ date }) => date,
  Side: getSideText,
  Symbol: ({ symbol }) => escapeFormula(symbol.toUpperCase()),
  'Coin ID': ({ coinId }) => escapeFormula(coinId),
  Quantity: ({ quantity }) => disambiguateDecimal(quantity),
  'Price USD': ({ priceUsd }) => disambiguateDecimal(priceUsd),
  'Price estimated': ({ isPriceEstimated }) => (isPriceEstimated ? 'yes' : 'no'),
  Note: ({ note }) => escapeFormula(note),
  Time: ({ time }) => time ?? '',
  'Price paid': ({ price }) => disambiguateDecimal(price),
  Currency: ({ currency }) => currency,
  Fee: ({ fee }) => disambiguateDecimal(fee),
  'Fee coin ID': ({ feeCoinId }) => escapeFormula(feeCoinId ?? ''),
  'Fee USD': ({ feeUsd }) => disambiguateDecimal(feeUsd),
};

export function writeTransactionsCsv(transactions: ExportedTransaction[]): string {
  const rows = transactions.map((transaction) =>
    Object.values(COLUMNS).map((getCell) => getCell(transaction)),
  );
  // Without the BOM, Excel reads the notes in a legacy code page.
  return stringify([Object.keys(COLUMNS), ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  });
}
