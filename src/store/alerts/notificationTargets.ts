import type { PushTarget } from '../../api/generated';

export const isMockTradeTarget = (target: PushTarget) =>
  target.type === 'coin' && target.tradeId !== undefined;

export function getTargetUrl(target: PushTarget): string {
  if (target.type === 'article') return `paperwick://articles/${encodeURIComponent(target.newsItemId)}`;
  return target.tradeId
    ? `paperwick://trades/${encodeURIComponent(target.tradeId)}`
    : `paperwick://coins/${encodeURIComponent(target.coinId)}`;
}
