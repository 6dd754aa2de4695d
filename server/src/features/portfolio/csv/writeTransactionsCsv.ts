import { stringify } from 'csv-stringify/sync';
import type { TransactionFields } from '../schemas.js';
import { escapeFormula } from '../../../formulaEscaping.js';

const COLUMNS = ['Date', 'Side', 'Symbol', 'Coin ID', 'Quantity', 'Price USD', 'Price estimated', 'Note'];

// A lone 1.234 could be a grouped 1234 to the importer; 1.2340 cannot.
const disambiguateDecimal = (decimal: string) =>
  /^[1-9]\d{0,2}\.\d{3}$/.test(decimal) ? `${decimal}0` : decimal;

export function writeTransactionsCsv(transactions: (TransactionFields & { symbol: string })[]): string {
  const rows = transactions.map(
    ({ date, side, symbol, coinId, quantity, priceUsd, isPriceEstimated, note }) => [
      date,
      side,
      escapeFormula(symbol.toUpperCase()),
      escapeFormula(coinId),
      disambiguateDecimal(quantity),
      disambiguateDecimal(priceUsd),
      isPriceEstimated ? 'yes' : 'no',
      escapeFormula(note),
    ],
  );
  // Without the BOM, Excel reads the notes in a legacy code page.
  return stringify([COLUMNS, ...rows], { bom: true, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ });
}
