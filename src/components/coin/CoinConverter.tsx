import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { useFormatters } from '../../i18n/useFormatters';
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
  const { formatQuantity } = useFormatters();
  const [typed, setTyped] = useState({ text: '1', isUsd: false });
  const input = parseInput(typed.text);
  const convert = typed.isUsd ? convertToQuantity : convertToUsd;

  // The result is editable, so it is grouped only when the field reads that text back as `value`.
  function formatResult(value: Big): string {
    const groupedText = formatQuantity(value);
    const reading = parseInput(groupedText);
    return reading.status === 'valid' && value.eq(reading.value) ? groupedText : formatInput(value);
  }

  const convertedText = input.status === 'valid' ? formatResult(convert(input.value, priceUsd)) : '';

  return (
    <Card>
      <AmountField
        label={t('coin.converter.coinAmount', { symbol })}
        unit={symbol}
        selectTextOnFocus
        value={typed.isUsd ? convertedText : typed.text}
        onChangeText={(text) => setTyped({ text, isUsd: false })}
      />
      <AmountField
        label={t('coin.converter.usdAmount')}
        unit="USD"
        selectTextOnFocus
        value={typed.isUsd ? typed.text : convertedText}
        onChangeText={(text) => setTyped({ text, isUsd: true })}
      />
    </Card>
  );
}
