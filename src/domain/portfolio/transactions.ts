import type { Transaction, TransactionChanges } from '../../api/generated';

/** The first release's buys have entryNumber 0 and its sells 1, which keeps buys before sells within a date. */
const FIRST_ENTRY_NUMBER = 2;

/** Fields that only make sense together. An edit sends all of a group when one of them changes. */
const FIELD_GROUPS: (keyof TransactionChanges)[][] = [
  ['coinId'],
  ['side', 'kind', 'isExternal'],
  ['quantity'],
  ['price', 'currency', 'isPriceEstimated'],
  ['fee', 'feeCoinId'],
  ['date'],
  ['time'],
  ['note'],
];

interface TransactionEdit {
  /** The transaction as the user saw it before the edit. */
  base: Transaction;
  transaction: Transaction;
}

type FirstReleaseTransaction = Pick<
  Transaction,
  'id' | 'coinId' | 'side' | 'quantity' | 'priceUsd' | 'isPriceEstimated' | 'date' | 'note'
>;

/** Gives the same result as the server's migration of its own rows. */
export function upgradeFirstReleaseTransaction(transaction: FirstReleaseTransaction): Transaction {
  return {
    ...transaction,
    kind: 'trade',
    isExternal: false,
    price: transaction.priceUsd,
    currency: 'USD',
    fee: '0',
    feeCoinId: null,
    feeUsd: '0',
    time: null,
    entryNumber: transaction.side === 'buy' ? 0 : 1,
  };
}

export const getNextEntryNumber = (transactions: readonly Transaction[]): number =>
  transactions.reduce((next, { entryNumber }) => Math.max(next, entryNumber + 1), FIRST_ENTRY_NUMBER);

/** The ids of the coins whose holdings a transaction changes: its own, and that of its fee. */
export const getAffectedCoinIds = ({
  coinId,
  feeCoinId,
}: Pick<Transaction, 'coinId' | 'feeCoinId'>): string[] =>
  feeCoinId === null || feeCoinId === coinId ? [coinId] : [coinId, feeCoinId];

/** The new and the previous values of the fields that `edit` changes. */
export function getEditedFields({ base, transaction }: TransactionEdit) {
  const names = FIELD_GROUPS.filter((group) => group.some((name) => base[name] !== transaction[name])).flat();
  const pickFields = (source: Transaction): TransactionChanges =>
    Object.fromEntries(names.map((name) => [name, source[name]]));
  return { changes: pickFields(transaction), previous: pickFields(base) };
}

/** Applies only what `edit` changes to `current`, which may hold another device's changes. */
export function applyEdit(current: Transaction, edit: TransactionEdit): Transaction {
  const { base, transaction } = edit;
  return {
    ...current,
    ...getEditedFields(edit).changes,
    priceUsd: transaction.priceUsd === base.priceUsd ? current.priceUsd : transaction.priceUsd,
    feeUsd: transaction.feeUsd === base.feeUsd ? current.feeUsd : transaction.feeUsd,
  };
}

/** One edit with the effect of `first` followed by `second`. */
export function combineEdits(first: TransactionEdit, second: TransactionEdit): TransactionEdit {
  const revertedBase = applyEdit(second.base, { base: first.transaction, transaction: first.base });
  return { base: revertedBase, transaction: applyEdit(applyEdit(revertedBase, first), second) };
}

export const TRANSACTION_TYPES = ['buy', 'sell', 'reward', 'deposit', 'withdrawal'] as const;

/** What the user calls a combination of `kind` and `side`. */
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const FIELDS_BY_TYPE: Record<TransactionType, Pick<Transaction, 'kind' | 'side'>> = {
  buy: { kind: 'trade', side: 'buy' },
  sell: { kind: 'trade', side: 'sell' },
  reward: { kind: 'reward', side: 'buy' },
  deposit: { kind: 'transfer', side: 'buy' },
  withdrawal: { kind: 'transfer', side: 'sell' },
};

export function getTransactionType({ kind, side }: Pick<Transaction, 'kind' | 'side'>): TransactionType {
  if (kind === 'transfer') return side === 'buy' ? 'deposit' : 'withdrawal';
  return kind === 'reward' ? kind : side;
}
