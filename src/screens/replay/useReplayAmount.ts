import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_BUY_USDT } from '../../domain/replay/simulateReplay';
import { calculateCashShare } from '../../domain/trading/orderSize';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { useFormatters } from '../../i18n/useFormatters';

const INITIAL_CASH_SHARE_PCT = 50;

/** The typed amount of a replay's buy. `amountUsdt` is undefined while `error` is set. */
export function useReplayAmount(cashUsdt: string) {
  const { t } = useTranslation();
  const { formatUsdtAmount } = useFormatters();
  const { parseInput, formatInput, getInputError } = useDecimalInput();
  const [text, setText] = useState(() => formatInput(calculateCashShare(cashUsdt, INITIAL_CASH_SHARE_PCT)));

  function readAmount(): { amountUsdt?: string; error?: string } {
    const input = parseInput(text);
    if (input.status !== 'valid') return { error: getInputError(input) };
    if (Number(input.value) < MIN_BUY_USDT)
      return { error: t('trading.order.belowMinimum', { amount: formatUsdtAmount(MIN_BUY_USDT) }) };
    if (Number(input.value) > Number(cashUsdt)) return { error: t('replay.order.insufficientBalance') };
    return { amountUsdt: input.value };
  }

  return {
    text,
    setText,
    setAmount: (amountUsdt: string) => setText(formatInput(amountUsdt)),
    ...readAmount(),
  };
}
