import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { AmountField, Card } from '../common';

const QUANTITY_DECIMALS = 8;
const USD_DECIMALS = 2;
const SMALL_USD_SIGNIFICANT_DIGITS = 4;

type CoinConverterProps = { symbol: string; priceUsd: string };

function convertToUsd(quantity: string, priceUsd: string): Big {
  const valueUsd = new Big(quantity).times(priceUsd);
  return valueUsd.lt('1') ? valueUsd.prec(SMALL_USD_SIGNIFICANT_DIGITS) : valueUsd.round(USD_DECIMALS);
}

const convertToQuantity = (valueUsd: string, priceUsd: string) =>
  new Big(valueUsd).div(priceUsd).round(QUANTITY_DECIMALS);

/** The field typed in last keeps its text, and the other follows the live price. */
export function CoinConverter({ symbol, priceUsd }: CoinConverterProps) {
  const { t } = useTranslation();
  const { parseInput, formatInput } = useDecimalInput();
  const [typed, setTyped] = useState({ text: '1', isUsd: false });
  const input = parseInput(typed.text);
  const convert = typed.isUsd ? convertToQuantity : convertToUsd;
  const convertedText = input.status === 'valid' ? formatInput(convert(input.value, priceUsd)) : '';

  return (
    <Card>
      <AmountField
        label={t('coin.converter.coinAmount', { symbol })}
        unit={symbol}
        value={typed.isUsd ? convertedText : typed.text}
        onChangeText={(text) => setTyped({ text, isUsd: false })}
      />
      <AmountField
        label={t('coin.converter.usdAmount')}
        unit="USD"
        value={typed.isUsd ? typed.text : convertedText}
        onChangeText={(text) => setTyped({ text, isUsd: true })}
      />
    </Card>
  );
}
