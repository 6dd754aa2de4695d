import type { CurrencyConverter } from '../../domain/currency/currencyConverter';
import { getCoinDirection } from '../../domain/markets/changePeriods';
import type { MarketCoin } from '../../store/market';

const COLORS_BY_DIRECTION = { rising: 'positive', falling: 'negative', neutral: 'textSecondary' } as const;

/** The color of a coin's 24-hour change. As in Markets, it is neutral for a stablecoin's noise. */
export const getCoinChangeColor = (coin: MarketCoin, converter: CurrencyConverter) =>
  COLORS_BY_DIRECTION[getCoinDirection(coin, '24h', converter)];
