import { useState } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCoin } from '../../../store/market';
import { useMyCoinIds } from '../../../store/portfolio/useMyCoinIds';
import { AmountField, ListRow, Sheet } from '../../common';
import { CoinPickerSheet } from '../../markets/CoinPickerSheet';
import { getAmountError } from './amountSchema';
import type { TransactionFormValues } from './transactionFormSchema';
import { UnitButton } from './UnitButton';
import { CHANGE_OPTIONS } from './useTransactionForm';

export function FeeField({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<TransactionFormValues>();
  const { field, fieldState } = useController({ control, name: 'fee' });
  const { errors } = useFormState({ control });
  const [coinId, feeCoinId, currency] = useWatch({ control, name: ['coinId', 'feeCoinId', 'currency'] });
  const coinSymbol = useCoin(coinId || undefined)?.symbol ?? coinId;
  const unit = useCoin(feeCoinId ?? undefined)?.symbol ?? feeCoinId ?? currency;
  const myCoinIds = useMyCoinIds();
  const [openSheet, setOpenSheet] = useState<'unit' | 'coin' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function selectFeeCoin(selectedCoinId: string | null) {
    setValue('feeCoinId', selectedCoinId, CHANGE_OPTIONS);
    if (fieldState.error) void trigger('fee');
    closeSheet();
  }

  return (
    <>
      <AmountField
        label={t('portfolio.form.fee')}
        unit={unit}
        value={field.value}
        onChangeText={field.onChange}
        autoFocus={autoFocus}
        error={getAmountError(fieldState.error, t) ?? errors.root?.fee?.message}
        hint={feeCoinId ? t('portfolio.form.coinFeeHint', { symbol: unit }) : undefined}
        trailing={
          <UnitButton
            unit={unit}
            accessibilityLabel={t('portfolio.form.feeUnit')}
            onPress={() => setOpenSheet('unit')}
          />
        }
        testID="fee-field"
      />
      <Sheet isOpen={openSheet === 'unit'} onClose={closeSheet} title={t('portfolio.form.feeUnit')}>
        <View>
          <ListRow title={currency} isSelected={feeCoinId === null} onPress={() => selectFeeCoin(null)} />
          {coinId !== '' && (
            <ListRow
              title={coinSymbol}
              isSelected={feeCoinId === coinId}
              onPress={() => selectFeeCoin(coinId)}
            />
          )}
          <ListRow
            title={t('portfolio.form.otherCoin')}
            subtitle={feeCoinId !== null && feeCoinId !== coinId ? unit : undefined}
            hasChevron
            hasDivider={false}
            onPress={() => setOpenSheet('coin')}
          />
        </View>
      </Sheet>
      <CoinPickerSheet
        isOpen={openSheet === 'coin'}
        onClose={closeSheet}
        title={t('portfolio.form.feeUnit')}
        onSelect={selectFeeCoin}
        selectedCoinIds={feeCoinId ? [feeCoinId] : []}
        suggestedCoinIds={myCoinIds}
      />
    </>
  );
}
