import { findSignCurrency, isDollarStablecoin, isFiat } from './currencies.js';
import type { RowCells } from './formats/csvFormat.js';

// The lazy base makes the longest quote win. TUSD and BUSD are absent: DOTUSD and BNBUSD are priced in USD.
const PAIR_PATTERN =
  /^(.+?)(PYUSD|RLUSD|FDUSD|USD[TCGP1]?|EUR[CRQI]?|GBP|CAD|AUD|CHF|JPY|TRY|BRL|MXN|PLN|RON|ZAR|UAH|RUB|NGN|ARS|CZK|DAI|XBT|BTC|ETH|BNB|SOL|XRP|TRX|DOGE|DOT|PAX)$/;
// Binance's pairs have no USD quote.
const BINANCE_STABLECOIN_PAIR_PATTERN = /^(?!BNBUSD$|USDTUSD$)(.{2,})([BT]USD)$/;
// In 401INCH, only the ticker tells where the number ends.
const DIGIT_LED_TICKER_PATTERN = /(?:1000(?:SATS|CAT|CHEEMS)|1MBABYDOGE|1INCH|0G|2Z)$/;
const UNIT_PATTERN = /(?<=[\d.,\s])(?!E[+-]?\d)[A-Z][A-Z\d]*$/;

/** Splits `0.5BTC` or `0.5 BTC`. The unit is '' when there is none. */
function splitUnit(cell: string, expectedUnits: string[] = []): { text: string; unit: string } {
  const text = cell.toUpperCase();
  const unit = UNIT_PATTERN.exec(text)?.[0] ?? '';
  if (!unit) return { text: cell, unit };
  const wholeUnit =
    expectedUnits.find((expected) => expected.endsWith(unit) && text.endsWith(expected)) ??
    DIGIT_LED_TICKER_PATTERN.exec(text)?.[0] ??
    unit;
  return { text: text.slice(0, -wholeUnit.length).trim(), unit: wholeUnit };
}

/** Splits `BTC/USDT` or `BTCUSDT`. A pair with an unknown quote is returned whole as `base`. */
function splitPair(text: string, expectedQuote = '', isBinance = false): { base: string; quote: string } {
  const pair = text.toUpperCase().replace(/\.$/, '');
  const [separatedBase = '', separatedQuote] = pair.split(/[/_-]/);
  if (separatedQuote) return { base: separatedBase.trim(), quote: separatedQuote.trim() };
  if (expectedQuote && pair.length > expectedQuote.length && pair.endsWith(expectedQuote))
    return { base: pair.slice(0, -expectedQuote.length), quote: expectedQuote };
  const match = (isBinance && BINANCE_STABLECOIN_PAIR_PATTERN.exec(pair)) || PAIR_PATTERN.exec(pair);
  return { base: match?.[1] ?? pair, quote: match?.[2] ?? '' };
}

/** Splits `SOL (Solana)`. */
function splitName(text = ''): { symbol: string; name?: string | undefined } {
  const [, symbol = text, name] = /^(.*?)\((.*)\)$/.exec(text) ?? [];
  return { symbol: symbol.trim().toUpperCase().replace(/\.$/, ''), name: name?.trim() };
}

const isKnownMoney = (symbol: string) => isFiat(symbol) || isDollarStablecoin(symbol);

/**
 * Gives each value its own cell: splits pairs, units and names. `defaultCurrency` applies to a row that names none.
 */
export function splitCompoundCells(cells: RowCells, defaultCurrency: string, isBinance: boolean): RowCells {
  const { symbol, name } = splitName(cells.asset);
  const currencyCell = splitName(cells.currency).symbol;
  const total = splitUnit(cells.total ?? '', [currencyCell]);
  const pairCell = symbol.includes('/') || !symbol ? symbol || cells.pair : undefined;
  const pair = pairCell ? splitPair(pairCell, currencyCell || total.unit, isBinance) : undefined;
  const quantity = splitUnit(cells.quantity ?? '', [pair?.base ?? symbol]);
  const asset = pair?.base ?? (symbol || quantity.unit);
  const signCurrency = isKnownMoney(total.unit)
    ? total.unit
    : findSignCurrency(`${cells.price ?? ''} ${cells.total ?? ''}`);
  const currency = pair?.quote || currencyCell || signCurrency || defaultCurrency;
  const fee = splitUnit(cells.fee ?? '', [asset, currency]);
  // Beside a currency column, letters after a fee can be that currency's sign, as in `6 kr`.
  const feeUnit = currencyCell && fee.unit.length < 3 ? '' : fee.unit;
  return {
    ...cells,
    asset,
    coinName: name,
    currency,
    quantity: quantity.unit === asset ? quantity.text : cells.quantity,
    total: total.unit === currency ? total.text : cells.total,
    fee: fee.text,
    feeAsset: splitName(cells.feeAsset).symbol || feeUnit || currency,
  };
}

/** Turns a row with a sent and a received amount into one row for each, as in a ledger. */
export function splitSides(cells: RowCells, line: number): RowCells[] {
  const isFilled = (quantity = '') => /[1-9]/.test(splitUnit(quantity).text);
  const sent = { asset: cells.sentAsset, quantity: `-${cells.sentQuantity?.replace(/^[-−]/, '')}` };
  const received = { asset: cells.receivedAsset, quantity: cells.receivedQuantity };
  if (isFilled(cells.sentQuantity) && isFilled(cells.receivedQuantity)) {
    const shared = { ...cells, type: 'trade', price: '', total: '', groupId: `line ${line}` };
    return [
      { ...shared, ...sent },
      { ...shared, ...received, fee: '' },
    ];
  }
  if (isFilled(cells.sentQuantity)) return [{ ...cells, ...sent, type: cells.type || 'withdrawal' }];
  if (isFilled(cells.receivedQuantity)) return [{ ...cells, ...received, type: cells.type || 'deposit' }];
  return [cells];
}
