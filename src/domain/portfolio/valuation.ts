import type Big from 'big.js';
import type { Coin } from '../../api/generated';
import type { CurrencyConverter } from '../currency/currencyConverter';
import { ZERO, type Holding } from './holdings';

/** In the display currency. The market figures are null when the phone has never had a quote for the coin. */
export interface ValuedHolding extends Holding {
  price: Big | null;
  value: Big | null;
  pnl: Big | null;
  pnlPct: number | null;
  change24hPct: number | null;
  change24h: number | null;
}

/** Null for a `base` of 0, against which a percentage has no meaning. */
export function calculatePercentage(amount: Big, base: Big): number | null {
  return base.gt(ZERO) ? (100 * Number(amount.toFixed())) / Number(base.toFixed()) : null;
}

export function valueHolding(
  holding: Holding,
  quote: Pick<Coin, 'priceUsd' | 'change24hPct'> | undefined,
  converter: CurrencyConverter,
): ValuedHolding {
  if (!quote)
    return {
      ...holding,
      price: null,
      value: null,
      pnl: null,
      pnlPct: null,
      change24hPct: null,
      change24h: null,
    };
  const price = converter.convertUsd(quote.priceUsd);
  const value = holding.quantity.times(price);
  const pnl = value.minus(holding.costBasis);
  const change24hPct = converter.convertChangePct(quote.change24hPct);
  const change24h =
    change24hPct === null || change24hPct <= -100
      ? null
      : (Number(value.toFixed()) * change24hPct) / (100 + change24hPct);
  return {
    ...holding,
    price,
    value,
    pnl,
    pnlPct: calculatePercentage(pnl, holding.costBasis),
    change24hPct,
    change24h,
  };
}

const sumAmounts = (amounts: (Big | null)[]) =>
  amounts.reduce<Big>((sum, amount) => sum.plus(amount ?? ZERO), ZERO);

/** A holding without a quote is left out of the value and the P/L, rather than counted as a total loss. */
export function summarizePortfolio(holdings: ValuedHolding[]) {
  const openHoldings = holdings.filter(({ quantity }) => quantity.gt(ZERO));
  const quotedHoldings = openHoldings.filter(({ value }) => value !== null);
  const isValueKnown = quotedHoldings.length > 0 || openHoldings.length === 0;
  const pnl = sumAmounts(quotedHoldings.map((holding) => holding.pnl));
  const changes = quotedHoldings.flatMap(({ change24h }) => change24h ?? []);
  return {
    value: isValueKnown ? sumAmounts(quotedHoldings.map(({ value }) => value)) : null,
    pnl: isValueKnown ? pnl : null,
    pnlPct: calculatePercentage(pnl, sumAmounts(quotedHoldings.map(({ costBasis }) => costBasis))),
    costBasis: sumAmounts(holdings.map(({ costBasis }) => costBasis)),
    realizedPnl: sumAmounts(holdings.map(({ realizedPnl }) => realizedPnl)),
    rewards: sumAmounts(holdings.map(({ rewards }) => rewards)),
    change24h: changes.length > 0 ? changes.reduce((sum, change) => sum + change) : null,
    unquotedCount: openHoldings.length - quotedHoldings.length,
  };
}

export type PortfolioSummary = ReturnType<typeof summarizePortfolio>;
