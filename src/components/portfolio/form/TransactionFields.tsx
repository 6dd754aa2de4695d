import Big from 'big.js';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../../services/useServices';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCoin } from '../../../store/market';
import { useMyCoinIds } from '../../../store/portfolio/useMyCoinIds';
import { Card, SegmentedControl, SelectField, TextField, ValueRow } from '../../common';
import { CoinIcon } from '../../markets/CoinIcon';
import { CoinPickerSheet } from '../../markets/CoinPickerSheet';
import { QuantityField } from './QuantityField';
import { TransactionPriceField } from './TransactionPriceField';
import { MAX_NOTE_LENGTH, type TransactionFormValues } from './useTransactionForm';

/** The day of Bitcoin's first block; the server refuses earlier dates. */
const MIN_DATE = '2009-01-03';
const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

type TransactionFieldsProps = { transactionId: string; today: string };

export function TransactionFields({ transactionId, today }: TransactionFieldsProps) {
  const { t } = useTranslation();
  const { formatDate, formatUsdAmount } = useFormatters();
  const { parseInput } = useDecimalInput();
  const { DatePicker } = useServices();
  const { control, setValue } = useFormContext<TransactionFormValues>();
  const { errors } = useFormState({ control });
  const [side, coinId, quantityText, priceText, date, note] = useWatch({
    control,
    name: ['side', 'coinId', 'quantity', 'priceUsd', 'date', 'note'],
  });
  const coin = useCoin(coinId || undefined);
  const myCoinIds = useMyCoinIds();
  const [openPicker, setOpenPicker] = useState<'coin' | 'date' | null>(coinId ? null : 'coin');
  const closePicker = () => setOpenPicker(null);

  const quantity = parseInput(quantityText);
  const price = parseInput(priceText);
  const totalUsd =
    quantity.status === 'valid' && price.status === 'valid'
      ? new Big(quantity.value).times(price.value)
      : null;

  function openDatePicker() {
    Keyboard.dismiss();
    setOpenPicker('date');
  }

  function changeDate(pickedDate: string) {
    closePicker();
    setValue('date', pickedDate, CHANGE_OPTIONS);
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'buy', label: t('portfolio.side.buy'), color: 'positive' },
          { value: 'sell', label: t('portfolio.side.sell'), color: 'negative' },
        ]}
        value={side}
        onChange={(value) => setValue('side', value, CHANGE_OPTIONS)}
      />
      <SelectField
        label={t('portfolio.form.coin')}
        value={coin ? `${coin.symbol} · ${coin.name}` : coinId || undefined}
        placeholder={t('markets.picker.title')}
        leading={coinId ? <CoinIcon coinId={coinId} size={24} /> : undefined}
        error={errors.coinId && t('portfolio.form.coinRequired')}
        onPress={() => setOpenPicker('coin')}
      />
      <SelectField
        label={t('portfolio.form.date')}
        value={formatDate(date)}
        icon={Calendar}
        onPress={openDatePicker}
      />
      <QuantityField transactionId={transactionId} />
      <TransactionPriceField today={today} />
      <Card variant="list">
        <ValueRow label={t('portfolio.form.total')} value={formatUsdAmount(totalUsd)} />
      </Card>
      <TextField
        label={t('portfolio.form.note')}
        value={note}
        onChangeText={(text) => setValue('note', text, CHANGE_OPTIONS)}
        maxLength={MAX_NOTE_LENGTH}
        hint={`${note.length} / ${MAX_NOTE_LENGTH}`}
        multiline
        testID="note-field"
      />
      <CoinPickerSheet
        isOpen={openPicker === 'coin'}
        onClose={closePicker}
        onSelect={(value) => setValue('coinId', value, CHANGE_OPTIONS)}
        selectedCoinIds={[coinId]}
        suggestedCoinIds={myCoinIds}
      />
      {openPicker === 'date' && (
        <DatePicker
          value={date}
          minimumDate={MIN_DATE}
          maximumDate={today}
          onConfirm={changeDate}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
