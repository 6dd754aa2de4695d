import type { PushTarget } from '../../api/generated';

export function getTargetUrl(target: PushTarget): string {
  return target.type === 'coin'
    ? `paperwick://coins/${encodeURIComponent(target.coinId)}`
    : `paperwick://articles/${encodeURIComponent(target.newsItemId)}`;
}
