import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/useServices';
import { useCoin } from '../../../store/market';
import { useMyCoinIds } from '../../../store/portfolio/useMyCoinIds';
import { spacing } from '../../../theme';
import { Chip, HeaderAction, SelectField, TextField } from '../../common';
import { CoinIcon } from '../../markets/CoinIcon';
import { CoinPickerSheet } from '../../markets/CoinPickerSheet';
import { FeeField } from './FeeField';
import { PriceField } from './PriceField';
import { QuantityField } from './QuantityField';
import { TotalRow } from './TotalRow';
import { MAX_NOTE_LENGTH, needsPrice, type TransactionFormValues } from './transactionFormSchema';
import { TypeField } from './TypeField';
import { useMarketPrice } from './useMarketPrice';
import { CHANGE_OPTIONS } from './useTransactionForm';

/** The day of Bitcoin's first block; the server refuses earlier dates. */
const MIN_DATE = '2009-01-03';
const DEFAULT_TIME = '12:00';
const MIN_COUNTED_NOTE_LENGTH = 150;

type TransactionFieldsProps = { transactionId: string; today: string };

export function TransactionFields({ transactionId, today }: TransactionFieldsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker, TimePicker } = useServices();
  const { control, setValue } = useFormContext<TransactionFormValues>();
  const { errors } = useFormState({ control });
  const [type, isExternal, coinId, price, fee, feeCoinId, date, time, note] = useWatch({
    control,
    name: ['type', 'isExternal', 'coinId', 'price', 'fee', 'feeCoinId', 'date', 'time', 'note'],
  });
  const marketPrice = useMarketPrice(today);
  const coin = useCoin(coinId || undefined);
  const myCoinIds = useMyCoinIds();
  const [hasInitialFee] = useState(fee !== '');
  const [isFeeShown, setIsFeeShown] = useState(hasInitialFee);
  const [openPicker, setOpenPicker] = useState<'coin' | 'date' | 'time' | null>(coinId ? null : 'coin');
  const closePicker = () => setOpenPicker(null);
  const isPriceShown = needsPrice({ type, isExternal });
  const shortTime = time?.slice(0, DEFAULT_TIME.length);

  function showPicker(picker: 'date' | 'time') {
    Keyboard.dismiss();
    setOpenPicker(picker);
  }

  function confirmPicker(name: 'date' | 'time', value: string) {
    closePicker();
    setValue(name, value, CHANGE_OPTIONS);
  }

  function applyMarketPrice() {
    Keyboard.dismiss();
    marketPrice.setIsFieldFocused(false);
    setValue('isPricePrefilled', true, { shouldDirty: true });
  }

  function selectCoin(selectedCoinId: string) {
    if (feeCoinId === coinId) setValue('feeCoinId', selectedCoinId, CHANGE_OPTIONS);
    setValue('coinId', selectedCoinId, CHANGE_OPTIONS);
  }

  return (
    <>
      <TypeField />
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
        error={errors.root?.date?.message}
        onPress={() => showPicker('date')}
      />
      <QuantityField transactionId={transactionId} />
      {isPriceShown && <PriceField marketPrice={marketPrice} />}
      {isFeeShown && <FeeField autoFocus={!hasInitialFee} />}
      {shortTime && (
        <View style={styles.timeRow}>
          <View style={styles.timeField}>
            <SelectField
              label={t('portfolio.form.time')}
              value={shortTime}
              icon={Clock}
              onPress={() => showPicker('time')}
            />
          </View>
          <HeaderAction
            icon={X}
            accessibilityLabel={t('portfolio.form.removeTime')}
            onPress={() => setValue('time', null, CHANGE_OPTIONS)}
          />
        </View>
      )}
      <View style={styles.chips}>
        {!isFeeShown && (
          <Chip
            label={t('portfolio.form.fee')}
            accessibilityLabel={t('portfolio.form.addFee')}
            icon={Plus}
            onPress={() => setIsFeeShown(true)}
          />
        )}
        {!shortTime && (
          <Chip
            label={t('portfolio.form.time')}
            accessibilityLabel={t('portfolio.form.addTime')}
            icon={Plus}
            onPress={() => showPicker('time')}
          />
        )}
        {isPriceShown && marketPrice.text !== '' && marketPrice.text !== price && (
          <Chip label={t('portfolio.form.useMarketPrice')} onPress={applyMarketPrice} />
        )}
      </View>
      {isPriceShown && <TotalRow />}
      <TextField
        label={t('portfolio.form.note')}
        value={note}
        onChangeText={(text) => setValue('note', text, CHANGE_OPTIONS)}
        maxLength={MAX_NOTE_LENGTH}
        hint={note.length >= MIN_COUNTED_NOTE_LENGTH ? `${note.length} / ${MAX_NOTE_LENGTH}` : undefined}
        multiline
        testID="note-field"
      />
      <CoinPickerSheet
        isOpen={openPicker === 'coin'}
        onClose={closePicker}
        onSelect={selectCoin}
        selectedCoinIds={[coinId]}
        suggestedCoinIds={myCoinIds}
      />
      {openPicker === 'date' && (
        <DatePicker
          value={date}
          minimumDate={MIN_DATE}
          maximumDate={today}
          onConfirm={(pickedDate) => confirmPicker('date', pickedDate)}
          onCancel={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker
          value={shortTime ?? DEFAULT_TIME}
          onConfirm={(pickedTime) => confirmPicker('time', `${pickedTime}:00`)}
          onCancel={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'flex-end' },
  timeField: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -6 },
});
