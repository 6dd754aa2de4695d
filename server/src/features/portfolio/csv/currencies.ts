const USD_EQUIVALENTS = new Set(['USD', 'USDT', 'USDC']);
const FIAT_CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export const isUsdEquivalent = (symbol: string) => USD_EQUIVALENTS.has(symbol);

/** True for a quote currency whose balance is not tracked as a holding. */
export const isCash = (symbol: string) => isUsdEquivalent(symbol) || FIAT_CURRENCIES.has(symbol);
