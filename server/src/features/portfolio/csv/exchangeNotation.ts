interface CurrencyPair {
  base: string;
  quote: string;
}

// The lazy base makes the longest quote win. TUSD and BUSD are absent: DOTUSD and BNBUSD are priced in USD.
const UNSEPARATED_PAIR_PATTERN =
  /^(.+?)(PYUSD|RLUSD|FDUSD|USD[TCG]?|EUR[CRQ]?|GBP|CAD|AUD|CHF|JPY|TRY|BRL|DAI|XBT|BTC|ETH|BNB|SOL)$/;
const KRAKEN_PREFIXED_PAIR_PATTERN = /^X([A-Z]{3})[XZ]([A-Z]{3})$|^(USDT)Z(USD)$/;
const KRAKEN_SYMBOLS = new Map([
  ['XBT', 'BTC'],
  ['XDG', 'DOGE'],
]);
const COINBASE_NOTE_PATTERN = /^(?:Converted|Bought|Sold) \S+ (\S+) (?:to|for) ([\d,]+(?:\.\d+)?) (\w+)/i;

/** Splits `BTC/USDT` or `BTCUSDT`. A pair with an unknown quote currency is returned whole as `base`. */
export function splitCurrencyPair(text: string, expectedQuote = ''): CurrencyPair {
  const pair = text.toUpperCase();
  const [separatedBase = '', separatedQuote] = pair.split(/[/_-]/);
  if (separatedQuote) return { base: separatedBase.trim(), quote: separatedQuote.trim() };
  const quote = expectedQuote.toUpperCase();
  if (quote && pair.endsWith(quote)) return { base: pair.slice(0, -quote.length), quote };
  const match = UNSEPARATED_PAIR_PATTERN.exec(pair);
  return { base: match?.[1] ?? pair, quote: match?.[2] ?? '' };
}

/** Kraken prefixes its oldest coins with X and currencies with Z, as in `XXBTZEUR`. */
export function splitKrakenPair(text: string): CurrencyPair {
  const { base, quote } = splitCurrencyPair(
    text.toUpperCase().replace(KRAKEN_PREFIXED_PAIR_PATTERN, '$1$3/$2$4'),
  );
  return { base: KRAKEN_SYMBOLS.get(base) ?? base, quote: KRAKEN_SYMBOLS.get(quote) ?? quote };
}

/** Splits `SOL (Solana)`. */
export function splitSymbolAndName(text: string): { symbol: string; name?: string } {
  const nameIndex = text.indexOf('(');
  if (nameIndex < 0) return { symbol: text };
  return {
    symbol: text.slice(0, nameIndex).trim(),
    name: text
      .slice(nameIndex + 1)
      .replace(/\)$/, '')
      .trim(),
  };
}

/** Reads `Converted 0.5 ETH to 0.02 BTC`. The note is generated in English, whatever the file's number format. */
export function splitCoinbaseNote(note: string) {
  const [, symbol, counterQuantity, counterSymbol] = COINBASE_NOTE_PATTERN.exec(note.toUpperCase()) ?? [];
  if (!symbol || !counterQuantity || !counterSymbol) return undefined;
  return { symbol, counterAsset: { symbol: counterSymbol, quantity: counterQuantity.replaceAll(',', '') } };
}
