import type Big from 'big.js';
import type { Coin } from '../../api/generated';
import { ZERO, type Holding } from './holdings';

export interface CoinHolding extends Holding {
  coinId: string;
}

/** The market figures are null when the phone has never had a quote for the coin. */
export interface ValuedHolding extends CoinHolding {
  valueUsd: Big | null;
  pnlUsd: Big | null;
  pnlPct: number | null;
  change24hUsd: number | null;
}

/** Null for a cost basis of 0, against which a percentage has no meaning. */
function calculatePnlPct(pnlUsd: Big, costBasisUsd: Big): number | null {
  return costBasisUsd.gt(ZERO) ? (100 * Number(pnlUsd.toFixed())) / Number(costBasisUsd.toFixed()) : null;
}

export function valueHolding(
  holding: CoinHolding,
  quote: Pick<Coin, 'priceUsd' | 'change24hPct'> | undefined,
): ValuedHolding {
  if (!quote) return { ...holding, valueUsd: null, pnlUsd: null, pnlPct: null, change24hUsd: null };
  const valueUsd = holding.quantity.times(quote.priceUsd);
  const pnlUsd = valueUsd.minus(holding.costBasisUsd);
  const changePct = quote.change24hPct;
  const change24hUsd =
    changePct === null || changePct <= -100
      ? null
      : (Number(valueUsd.toFixed()) * changePct) / (100 + changePct);
  return {
    ...holding,
    valueUsd,
    pnlUsd,
    pnlPct: calculatePnlPct(pnlUsd, holding.costBasisUsd),
    change24hUsd,
  };
}

const sumAmounts = (amounts: (Big | null)[]) =>
  amounts.reduce<Big>((sum, amount) => sum.plus(amount ?? ZERO), ZERO);

/** A holding without a quote is left out of the value and the P/L, rather than counted as a total loss. */
export function summarizePortfolio(holdings: ValuedHolding[]) {
  const openHoldings = holdings.filter(({ quantity }) => quantity.gt(ZERO));
  const quotedHoldings = openHoldings.filter(({ valueUsd }) => valueUsd !== null);
  const isValueKnown = quotedHoldings.length > 0 || openHoldings.length === 0;
  const pnlUsd = sumAmounts(quotedHoldings.map((holding) => holding.pnlUsd));
  const changes = quotedHoldings.flatMap(({ change24hUsd }) => change24hUsd ?? []);
  return {
    valueUsd: isValueKnown ? sumAmounts(quotedHoldings.map(({ valueUsd }) => valueUsd)) : null,
    pnlUsd: isValueKnown ? pnlUsd : null,
    pnlPct: calculatePnlPct(pnlUsd, sumAmounts(quotedHoldings.map(({ costBasisUsd }) => costBasisUsd))),
    costBasisUsd: sumAmounts(holdings.map(({ costBasisUsd }) => costBasisUsd)),
    realizedPnlUsd: sumAmounts(holdings.map(({ realizedPnlUsd }) => realizedPnlUsd)),
    change24hUsd: changes.length > 0 ? changes.reduce((sum, change) => sum + change) : null,
    unquotedCount: openHoldings.length - quotedHoldings.length,
  };
}

export type PortfolioSummary = ReturnType<typeof summarizePortfolio>;
