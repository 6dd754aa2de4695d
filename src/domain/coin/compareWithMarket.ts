type MarketComparison =
  | 'mostRose'
  | 'mostFell'
  | 'similar'
  | 'flat'
  | 'roseMore'
  | 'roseLess'
  | 'fellMore'
  | 'fellLess'
  | 'roseAgainst'
  | 'fellAgainst';

type MarketBreadth = { changePct: number; coinCount: number; risingCount: number; fallingCount: number };

const MIN_MOVE_PCT = 0.1;
// Two changes are similar when they differ by no more than the larger of these.
const SIMILAR_DIFFERENCE_PCT = 0.5;
const SIMILAR_DIFFERENCE_RATIO = 0.25;

const getDirection = (changePct: number) => (Math.abs(changePct) < MIN_MOVE_PCT ? 0 : Math.sign(changePct));

/** Classifies a coin's change against the market's. "Most" means over half of all listed coins. */
export function compareWithMarket(coinChangePct: number, market: MarketBreadth): MarketComparison {
  const direction = getDirection(coinChangePct);
  const marketDirection = getDirection(market.changePct);
  const isRising = direction > 0;
  if (direction === 0) return 'flat';
  if (marketDirection === -direction) return isRising ? 'roseAgainst' : 'fellAgainst';

  const excessPct = direction * (coinChangePct - market.changePct);
  const tolerancePct = Math.max(
    SIMILAR_DIFFERENCE_PCT,
    SIMILAR_DIFFERENCE_RATIO * Math.abs(market.changePct),
  );
  if (excessPct > tolerancePct) return isRising ? 'roseMore' : 'fellMore';
  if (excessPct < -tolerancePct) return isRising ? 'roseLess' : 'fellLess';

  const sameDirectionCount = isRising ? market.risingCount : market.fallingCount;
  if (marketDirection === 0 || sameDirectionCount <= market.coinCount / 2) return 'similar';
  return isRising ? 'mostRose' : 'mostFell';
}
