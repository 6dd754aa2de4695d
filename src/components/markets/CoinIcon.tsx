import { useCoin } from '../../store/market';
import { CoinLogo } from '../common';

/** A `CoinLogo` that looks the coin up by id. */
export function CoinIcon({ coinId, size }: { coinId: string; size?: number }) {
  const coin = useCoin(coinId);
  return <CoinLogo symbol={coin?.symbol ?? coinId} imageUrl={coin?.logoUrl} size={size} />;
}
