import Big from 'big.js';
import { useEffect, useRef } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MockAccount } from '../../api/generated';
import { zPositiveDecimalInput } from '../../api/generated/zod.gen';
import { getSpendableCash } from '../../domain/trading/buyDraft';
import {
  estimateBuy,
  resolveBuyAmount,
  roundDownToCents,
  toRequestDecimal,
  type AmountUnit,
} from '../../domain/trading/orderSize';
import { EMPTY_PLAN, type TradePlan } from '../../domain/trading/tradePlan';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { useFormatters } from '../../i18n/useFormatters';
import type { BuyDraft } from '../../routes/routes';
import { useQuotedAt, type MarketCoin } from '../../store/market';
import type { OrderPlacement } from './useOrderPlacement';

type Amount = { text: string; unit: AmountUnit };
type BuyFields = { amount: Amount; limitText: string; plan: TradePlan };

interface BuyFormOptions {
  account: MockAccount;
  coin: MarketCoin;
  /** The initial values. */
  draft: BuyDraft | undefined;
  isLimit: boolean;
  placement: OrderPlacement;
}

const EMPTY_AMOUNT: Amount = { text: '', unit: 'usdt' };

export function useBuyForm({ account, coin, draft, isLimit, placement }: BuyFormOptions) {
  const { t } = useTranslation();
  const { formatPlainPrice, formatUsdtAmount } = useFormatters();
  const { parseInput, formatInput, getInputError } = useDecimalInput();
  const quotedAt = useQuotedAt(coin.id);
  const { control, getValues, handleSubmit, reset, trigger } = useForm<BuyFields>({
    defaultValues: {
      amount: draft?.amount
        ? { text: formatInput(draft.amount.value), unit: draft.amount.unit }
        : EMPTY_AMOUNT,
      limitText: draft?.limitPriceUsd ? formatInput(draft.limitPriceUsd) : '',
      plan: draft?.plan ?? EMPTY_PLAN,
    },
  });
  const plan = useWatch({ control, name: 'plan' });
  const spendableUsdt = getSpendableCash(account, draft?.editedOrder?.id);

  // Only an amount in USDT carries over to another coin.
  const formCoinId = useRef(coin.id);
  useEffect(() => {
    if (formCoinId.current === coin.id) return;
    formCoinId.current = coin.id;
    const amount = getValues('amount');
    reset({ amount: amount.unit === 'usdt' ? amount : EMPTY_AMOUNT, limitText: '', plan: EMPTY_PLAN });
  }, [coin.id, getValues, reset]);

  function readValue(text: string): string | undefined {
    const input = parseInput(text);
    return input.status === 'valid' ? input.value : undefined;
  }

  const validateDigits = (value: string) =>
    zPositiveDecimalInput.safeParse(value).success ? undefined : t('trading.order.tooManyDigits');

  function validateLimit(text: string) {
    if (!isLimit) return undefined;
    const input = parseInput(text);
    if (input.status !== 'valid' && input.status !== 'empty') return getInputError(input);
    if (input.status === 'empty' || Big(input.value).eq('0') || Big(input.value).gte(coin.priceUsd))
      return t('trading.plan.stopError', { price: formatPlainPrice(coin.priceUsd) });
    return validateDigits(input.value);
  }

  const limit = useController({ control, name: 'limitText', rules: { validate: validateLimit } });
  const limitPriceUsd =
    isLimit && !validateLimit(limit.field.value) ? readValue(limit.field.value) : undefined;
  const priceUsd = limitPriceUsd ?? coin.priceUsd;

  // An amount above the cash is left to the server, which holds the current balance.
  function validateAmount({ text, unit }: Amount) {
    const input = parseInput(text);
    if (input.status !== 'valid') return getInputError(input);
    if (
      Big(input.value)
        .times(unit === 'coin' ? priceUsd : '1')
        .lt(account.minBuyUsdt)
    )
      return t('trading.order.belowMinimum', { amount: formatUsdtAmount(account.minBuyUsdt) });
    return validateDigits(input.value);
  }

  const amount = useController({ control, name: 'amount', rules: { validate: validateAmount } });
  const { text, unit } = amount.field.value;
  const amountValue = readValue(text);
  const estimate = amountValue === undefined ? undefined : estimateBuy(amountValue, unit, priceUsd);

  function changeAmount(nextAmount: Amount) {
    placement.clearFailure();
    amount.field.onChange(nextAmount);
  }

  function switchUnit() {
    const value = estimate && (unit === 'usdt' ? estimate.quantity : roundDownToCents(estimate.amountUsdt));
    changeAmount({ text: value ? formatInput(value) : '', unit: unit === 'usdt' ? 'coin' : 'usdt' });
  }

  function placeBuy() {
    if (!estimate || quotedAt === null) return;
    const fields = { ...plan, coinId: coin.id };
    const amountUsdt = resolveBuyAmount(estimate.amountUsdt, spendableUsdt);
    if (limitPriceUsd === undefined) {
      const size = unit === 'coin' && amountValue ? { quantity: amountValue } : { amountUsdt };
      return placement.placeOrder({
        ...fields,
        ...size,
        side: 'buy',
        quotedAt,
        expectedPriceUsd: toRequestDecimal(priceUsd),
      });
    }
    const request = { ...fields, limitPriceUsd, amountUsdt };
    if (draft?.editedOrder) void placement.editLimitOrder(draft.editedOrder, request);
    else placement.placeOrder(request);
  }

  /** Undefined, with the field's error shown, while a limit order has no valid limit. */
  async function readDraft(): Promise<BuyDraft | undefined> {
    if (!(await trigger('limitText'))) return undefined;
    return {
      amount: amountValue === undefined ? undefined : { value: amountValue, unit },
      limitPriceUsd,
      editedOrder: draft?.editedOrder,
      plan,
    };
  }

  return {
    amount: { text, unit, error: amount.fieldState.error?.message ?? placement.getFieldError('amount') },
    limit: {
      text: limit.field.value,
      priceUsd: limitPriceUsd,
      error: limit.fieldState.error?.message ?? placement.getFieldError('limit'),
    },
    plan,
    /** The limit, or else the live price. */
    priceUsd,
    spendableUsdt,
    estimate,
    setAmountText: (nextText: string) => changeAmount({ text: nextText, unit }),
    setAmountUsdt: (amountUsdt: string) => changeAmount({ text: formatInput(amountUsdt), unit: 'usdt' }),
    setLimitText(nextText: string) {
      placement.clearFailure();
      limit.field.onChange(nextText);
    },
    switchUnit,
    readDraft,
    submitOrder: () => void handleSubmit(placeBuy)(),
  };
}

export type BuyForm = ReturnType<typeof useBuyForm>;
