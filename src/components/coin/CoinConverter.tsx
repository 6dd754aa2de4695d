import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { AmountField, Card } from '../common';

const QUANTITY_DECIMALS = 8;
const MONEY_DECIMALS = 2;
const SMALL_MONEY_SIGNIFICANT_DIGITS = 4;

type CoinConverterProps = { symbol: string; priceUsd: string };

function convertToMoney(quantity: string, price: Big): Big {
  const value = new Big(quantity).times(price);
  return value.lt('1') ? value.prec(SMALL_MONEY_SIGNIFICANT_DIGITS) : value.round(MONEY_DECIMALS);
}

const convertToQuantity = (value: string, price: Big) => new Big(value).div(price).round(QUANTITY_DECIMALS);

/** The field that was edited last keeps its text, and the other follows the live price while neither is focused. */
export function CoinConverter({ symbol, priceUsd }: CoinConverterProps) {
  const { t } = useTranslation();
  const { parseInput, formatInput } = useDecimalInput();
  const { currency, convertUsd } = useCurrencyConverter();
  const [typed, setTyped] = useState({ text: '1', isMoney: false });
  const [priceUsdAtFocus, setPriceUsdAtFocus] = useState<string>();
  const input = parseInput(typed.text);
  const convert = typed.isMoney ? convertToQuantity : convertToMoney;

  const convertedText =
    input.status === 'valid'
      ? formatInput(convert(input.value, convertUsd(priceUsdAtFocus ?? priceUsd)))
      : '';

  const focusProps = {
    selectTextOnFocus: true,
    onFocus: () => setPriceUsdAtFocus(priceUsd),
    onBlur: () => setPriceUsdAtFocus(undefined),
  };

  return (
    <Card>
      <AmountField
        label={t('coin.converter.coinAmount', { symbol })}
        unit={symbol}
        {...focusProps}
        value={typed.isMoney ? convertedText : typed.text}
        onChangeText={(text) => setTyped({ text, isMoney: false })}
      />
      <AmountField
        label={t('coin.converter.value', { currency })}
        unit={currency}
        {...focusProps}
        value={typed.isMoney ? typed.text : convertedText}
        onChangeText={(text) => setTyped({ text, isMoney: true })}
      />
    </Card>
  );
}
