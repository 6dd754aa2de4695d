/** Each has a name and an explanation under `coin.statistics` in the locale files. */
export type StatisticName =
  | 'change'
  | 'dayRange'
  | 'rank'
  | 'marketCap'
  | 'fullyDilutedValue'
  | 'volume'
  | 'volumeToMarketCap'
  | 'dominance'
  | 'volatility'
  | 'maxDrawdown'
  | 'bitcoinCorrelation'
  | 'circulatingSupply'
  | 'totalSupply'
  | 'maxSupply'
  | 'allTimeHigh'
  | 'allTimeLow';

export type ExplainStatistic = (name: StatisticName) => void;
