import Big from 'big.js';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MockAccount, MockOrderReceipt } from '../../api/generated';
import { zPositiveDecimalInput } from '../../api/generated/zod.gen';
import { estimateBuy, type AmountUnit } from '../../domain/trading/orderSize';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { useFormatters } from '../../i18n/useFormatters';
import type { MarketCoin } from '../../store/market';
import { useOrderPlacement } from './useOrderPlacement';

type Amount = { text: string; unit: AmountUnit };

export function useBuyForm(
  account: MockAccount,
  coin: MarketCoin,
  onFilled: (receipt: MockOrderReceipt) => void,
) {
  const { t } = useTranslation();
  const { formatUsdtAmount } = useFormatters();
  const { parseInput, formatInput, getInputError } = useDecimalInput();
  const { control, getValues, handleSubmit, reset } = useForm<{ amount: Amount }>({
    defaultValues: { amount: { text: '', unit: 'usdt' } },
  });
  const placement = useOrderPlacement(coin.id, (receipt) => {
    reset();
    onFilled(receipt);
  });

  // An amount in USDT carries over to another coin; a quantity does not.
  useEffect(() => {
    if (getValues('amount.unit') === 'coin') reset();
  }, [coin.id, getValues, reset]);

  // An amount above the cash is left to the server, which holds the current balance.
  function validateAmount({ text, unit }: Amount) {
    const input = parseInput(text);
    if (input.status !== 'valid') return getInputError(input);
    if (Big(estimateBuy(input.value, unit, coin.priceUsd).amountUsdt).lt(account.minBuyUsdt))
      return t('trading.order.belowMinimum', { amount: formatUsdtAmount(account.minBuyUsdt) });
    return zPositiveDecimalInput.safeParse(input.value).success
      ? undefined
      : t('trading.order.tooManyDigits');
  }

  const { field, fieldState } = useController({
    control,
    name: 'amount',
    rules: { validate: validateAmount },
  });
  const { text, unit } = field.value;
  const input = parseInput(text);
  const estimate = input.status === 'valid' ? estimateBuy(input.value, unit, coin.priceUsd) : undefined;

  function changeAmount(amount: Amount) {
    placement.clearError();
    field.onChange(amount);
  }

  function switchUnit() {
    const nextUnit = unit === 'usdt' ? 'coin' : 'usdt';
    const value =
      estimate &&
      (nextUnit === 'coin' ? estimate.quantity : Big(estimate.amountUsdt).round(2, Big.roundDown));
    changeAmount({ text: value ? formatInput(value) : '', unit: nextUnit });
  }

  async function placeBuy() {
    if (input.status !== 'valid') return;
    await placement.placeOrder(
      unit === 'usdt' ? { side: 'buy', amountUsdt: input.value } : { side: 'buy', quantity: input.value },
    );
  }

  return {
    text,
    unit,
    estimate,
    errorMessage: fieldState.error?.message ?? placement.errorMessage,
    isPlacing: placement.isPlacing,
    setText: (nextText: string) => changeAmount({ text: nextText, unit }),
    setAmountUsdt: (amountUsdt: string) => changeAmount({ text: formatInput(amountUsdt), unit: 'usdt' }),
    switchUnit,
    submitOrder: () => void handleSubmit(placeBuy)(),
  };
}
