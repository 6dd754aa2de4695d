import type { CsvFormatName } from '../csv/formats/csvFormat.js';

export interface TickerRule {
  /** Absent when the ticker's earlier owner is no longer listed. */
  coinId?: string;
  /** The coin's units per unit in the file. */
  multiplier?: string;
  /** The rule applies to rows before this date. */
  before?: string;
  /** The rule applies to these exchanges' files. */
  formats?: CsvFormatName[];
  /** True when `coinId` is only a successor, which the user may not have received. */
  needsConfirmation?: boolean;
}

const EXCHANGES: CsvFormatName[] = ['coinbase', 'binance', 'kraken'];

/** What a ticker means where the feed's current symbols would mislead. A row takes the first rule that applies. */
export const TICKER_RULES: ReadonlyMap<string, TickerRule[]> = new Map(
  Object.entries({
    // Bridged copies reuse these tickers.
    BTC: [{ coinId: 'bitcoin' }],
    ETH: [{ coinId: 'ethereum' }],
    USDT: [{ coinId: 'tether' }],
    USDC: [{ coinId: 'usd-coin' }],
    BNB: [{ coinId: 'binancecoin' }],
    XRP: [{ coinId: 'ripple' }],
    DOGE: [{ coinId: 'dogecoin' }],
    DAI: [{ coinId: 'dai' }],
    SOL: [{ before: '2020-03-16' }, { coinId: 'solana' }],

    // Former tickers, and coins that were swapped for a successor.
    MATIC: [{ coinId: 'polygon-ecosystem-token' }],
    RNDR: [{ coinId: 'render-token' }],
    FTM: [{ coinId: 'sonic-3' }],
    KLAY: [{ coinId: 'kaia' }],
    EOS: [{ coinId: 'vaulta' }],
    NANO: [{ coinId: 'nano' }],
    MIOTA: [{ coinId: 'iota' }],
    BCHABC: [{ coinId: 'bitcoin-cash' }],
    BCHSV: [{ coinId: 'bitcoin-cash-sv' }],
    FXS: [{ coinId: 'frax-share' }],
    PAX: [{ coinId: 'paxos-standard' }],
    UST: [{ coinId: 'terrausd' }],
    BNX: [{ coinId: 'four', needsConfirmation: true }],
    ERD: [{ coinId: 'elrond-erd-2', multiplier: '0.001', needsConfirmation: true }],
    MKR: [{ coinId: 'sky', multiplier: '24000', needsConfirmation: true }],
    TON: [{ coinId: 'the-open-network', formats: EXCHANGES }],

    // One exchange's own tickers.
    '1000SATS': [{ coinId: 'sats-ordinals', multiplier: '1000' }],
    '1000CAT': [{ coinId: 'simon-s-cat', multiplier: '1000' }],
    '1000CHEEMS': [{ coinId: 'cheems-token', multiplier: '1000' }],
    '1MBABYDOGE': [{ coinId: 'baby-doge-coin', multiplier: '1000000' }],
    BCC: [{ coinId: 'bitcoin-cash', formats: ['binance'] }],
    BETH: [{ coinId: 'ethereum', formats: ['binance'] }],
    BTTC: [{ coinId: 'bittorrent' }],
    BEAMX: [{ coinId: 'beam-2' }],
    VELODROME: [{ coinId: 'velodrome-finance' }],
    RONIN: [{ coinId: 'ronin' }],
    CGLD: [{ coinId: 'celo' }],
    WAXL: [{ coinId: 'axelar' }],
    LUNA2: [{ coinId: 'terra-luna-2' }],

    // Tickers that have had another owner.
    LUNA: [
      { coinId: 'terra-luna', formats: ['kraken'] },
      { coinId: 'terra-luna', before: '2022-05-28' },
      { coinId: 'terra-luna-2', formats: ['binance'] },
    ],
    BTT: [{ coinId: 'bittorrent', multiplier: '1000', before: '2022-01-21', needsConfirmation: true }],
    SUN: [{ coinId: 'sun-token', multiplier: '1000', before: '2021-06-18', needsConfirmation: true }],
    BEAM: [{ formats: ['binance'] }, { before: '2023-10-26' }],
    JUP: [{ formats: ['coinbase'] }, { before: '2024-01-31' }],
    LIT: [{ before: '2025-12-30' }],
    A: [{ before: '2025-05-14' }],
    APE: [{ before: '2022-03-17' }],
    ARB: [{ before: '2023-03-23' }],
    COMP: [{ before: '2020-06-15' }],
    GMT: [{ before: '2022-03-09' }],
    GRT: [{ before: '2020-12-17' }],
    HYPE: [{ before: '2024-11-29' }],
    MON: [{ before: '2025-11-24' }],
    ONE: [{ before: '2019-05-28' }],
    POL: [{ before: '2023-10-25' }],
    PUMP: [{ before: '2025-07-12' }],
    S: [{ before: '2024-12-18' }],
    SKY: [{ before: '2024-09-18' }],
    STRK: [{ before: '2024-02-20' }],
    TRUMP: [{ before: '2025-01-17' }],
    UNI: [{ before: '2020-09-16' }],
  } satisfies Record<string, TickerRule[]>),
);
