/** `custom` is a file whose columns the user has mapped. */
export const CSV_FORMAT_NAMES = ['paperwick', 'coinbase', 'binance', 'kraken', 'delta', 'custom'] as const;
export type CsvFormatName = (typeof CSV_FORMAT_NAMES)[number];

/** The fields to which a user can map a column. */
export const MAPPABLE_FIELDS = [
  'date',
  'time',
  'type',
  'asset',
  'pair',
  'quantity',
  'price',
  'total',
  'currency',
  'fee',
  'feeAsset',
  'receivedQuantity',
  'receivedAsset',
  'sentQuantity',
  'sentAsset',
  'note',
] as const;
export type MappableField = (typeof MAPPABLE_FIELDS)[number];

export type Field =
  | MappableField
  | 'id'
  | 'groupId'
  | 'subtype'
  | 'status'
  | 'balance'
  | 'description'
  | 'coinId'
  | 'coinName'
  | 'feeCoinId'
  | 'priceUsd'
  | 'feeUsd'
  | 'isPriceEstimated'
  /** The other coin of an exchange, where `currency` is the money that the row is valued in. */
  | 'counterAsset'
  /** Numbers from a generated sentence, whose notation can differ from that of the columns. */
  | 'counterQuantity'
  | 'describedQuantity';

/** One row's text. `price`, `total` and by default `fee` are in `currency`; `total` excludes the fee. */
export type RowCells = Partial<Record<Field, string>>;

export type RowKind =
  | 'buy'
  | 'sell'
  | 'deposit'
  | 'withdrawal'
  /** A withdrawal to someone else. */
  | 'payment'
  // The sign of the quantity gives the direction of these.
  | 'trade'
  | 'conversion'
  | 'migration'
  | 'reward'
  | 'transfer'
  | 'fee'
  /** A move between two accounts of the same exchange. */
  | 'internal';

/** The pattern is tested on `type` and `subtype` as lower-case words without accents. The first match applies. */
export type TypeRule = [pattern: RegExp, kind: RowKind];

export interface CsvFormat {
  name: CsvFormatName;
  /** Alternative English column names, in order of preference. */
  columns: Partial<Record<Field, string[]>>;
  /** The format matches a header that has one field of each entry. */
  requiredFields: Field[][];
  typeRules: TypeRule[];
  /** Where a dollar stablecoin is cash rather than a holding. */
  stablecoinsAsCash: 'everywhere' | 'quote' | 'nowhere';
  /** True for an exchange's own export, whose times without a zone are UTC. */
  isExchangeExport: boolean;
  /** True when each row is the change of one balance, so that a trade spans several rows. */
  isLedger?: boolean;
  /** True when a date's buys apply before its sells, whatever the order of the rows. */
  hasBuysFirst?: boolean;
  /** Returns the cells to replace, for what column names cannot express. */
  adjustCells?: (cells: RowCells) => RowCells;
}
