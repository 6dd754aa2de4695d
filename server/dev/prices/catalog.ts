import { tokens } from '@web3icons/common/metadata';
import { LISTED_COIN_COUNT } from '../../src/gateways/priceSource.js';
import { hashToUnit } from './noise.js';
import { PEGS_USD, REFERENCE_VALUES, UNDERLYING_COIN_IDS } from './referenceValues.js';

/** The edge cases of a real feed, by catalogue index. */
export const EDGE_CASE_INDEXES = { tinyPrice: 310, noHistory: 420, missingValues: 530, stale: 640 };
const MISSING_CHANGE_INTERVAL = 97;

// An unranked token's rank is null or 0.
const getSortRank = ({ id, marketCapRank }: (typeof tokens)[number]) =>
  id === 'bitcoin' ? 1 : marketCapRank || Number.MAX_SAFE_INTEGER;

function getBasePriceUsd(id: string, index: number): number {
  if (index === EDGE_CASE_INDEXES.tinyPrice) return 1.72e-10;
  const knownPriceUsd = PEGS_USD.get(id) ?? REFERENCE_VALUES[UNDERLYING_COIN_IDS[id] ?? id]?.priceUsd;
  const isSubCent = hashToUnit(index, 1) < 0.03;
  return knownPriceUsd ?? 10 ** ((isSubCent ? -8 : -2.5) + 3.6 * hashToUnit(index, 2));
}

function createCoin(token: (typeof tokens)[number], index: number) {
  const reference = REFERENCE_VALUES[token.id];
  const basePriceUsd = getBasePriceUsd(token.id, index);
  // Real market caps decrease by about this power of the rank.
  const circulatingSupply =
    reference?.circulatingSupply ??
    Math.round((5.3e8 * (Math.max(index + 1, 30) / 100) ** -1.52) / basePriceUsd);
  const hasGeneratedLimit =
    !reference?.circulatingSupply && !PEGS_USD.has(token.id) && hashToUnit(index, 3) < 0.64;
  return {
    index,
    id: token.id,
    symbol: token.symbol.toUpperCase(),
    name: token.name,
    icon: { filePath: token.filePath, variants: token.variants },
    basePriceUsd,
    circulatingSupply,
    maxSupply: hasGeneratedLimit
      ? Number((circulatingSupply * (1.06 + 2 * hashToUnit(index, 4))).toPrecision(2))
      : (reference?.maxSupply ?? null),
    hasKnownChange:
      index !== EDGE_CASE_INDEXES.missingValues && (index < 200 || index % MISSING_CHANGE_INTERVAL !== 0),
  };
}

export type SimulatedCoin = ReturnType<typeof createCoin>;

export const simulatedCoins: SimulatedCoin[] = [...new Map(tokens.map((token) => [token.id, token])).values()]
  .sort((first, second) => getSortRank(first) - getSortRank(second))
  .slice(0, LISTED_COIN_COUNT)
  .map(createCoin);

export const simulatedCoinsById = new Map(simulatedCoins.map((coin) => [coin.id, coin]));
