import Big from 'big.js';
import type { Transaction } from '../../../api/generated';
import { FIELDS_BY_TYPE } from '../../../domain/portfolio/transactions';
import { selectConverterOf } from '../../../store/currency/selectors';
import type { RootState } from '../../../store/rootReducer';
import type { TransactionFormResult } from './transactionFormSchema';

const MAX_FRACTION_DIGIT_COUNT = 20;

/** Without rates on the phone, a currency can only be the one that `draft` was converted from. */
function getRate(
  state: RootState,
  { currency, date }: TransactionFormResult,
  draft: Transaction | undefined,
): number {
  return (
    selectConverterOf(state, currency)?.getRate(date) ?? (Number(draft?.price) / Number(draft?.priceUsd) || 1)
  );
}

/** The USD values are estimates for the time that the write waits; the server's replace them. */
export function toTransactionFields(
  values: TransactionFormResult,
  draft: Transaction | undefined,
  state: RootState,
): Omit<Transaction, 'id' | 'entryNumber'> {
  const { type, isPricePrefilled: _isPricePrefilled, ...fields } = values;
  const { price, fee } = fields;
  const feeCoinId = fee === '0' ? null : fields.feeCoinId;
  const findUnchanged = (...names: (keyof typeof fields)[]) =>
    names.every((name) => draft?.[name] === fields[name]) ? draft : undefined;
  const convertToUsd = (amount: string) => new Big(amount).div(String(getRate(state, values, draft)));
  const feeUsd =
    feeCoinId === null
      ? convertToUsd(fee)
      : new Big(fee).times(state.marketData.coinsById[feeCoinId]?.priceUsd ?? '0');

  return {
    ...fields,
    ...FIELDS_BY_TYPE[type],
    isExternal: type === 'withdrawal' && fields.isExternal,
    isPriceEstimated: findUnchanged('price', 'currency')?.isPriceEstimated ?? false,
    priceUsd: findUnchanged('price', 'currency', 'date')?.priceUsd ?? convertToUsd(price).toFixed(),
    feeCoinId,
    feeUsd:
      findUnchanged('fee', 'feeCoinId', 'currency', 'date')?.feeUsd ??
      feeUsd.round(MAX_FRACTION_DIGIT_COUNT).toFixed(),
  };
}
