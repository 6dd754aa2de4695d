import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCoin } from '../../store/market';
import { useMyCoinIds } from '../../store/portfolio/useMyCoinIds';
import { spacing } from '../../theme';
import { AppText, ChangeBadge, SelectField, useAmountVariant } from '../common';
import { usePriceFlash } from '../common/usePriceFlash';
import { CoinIcon } from '../markets/CoinIcon';
import { CoinPickerSheet } from '../markets/CoinPickerSheet';
import type { AlertPrice } from './useAlertPrice';
import { useIsPriceStale } from './useIsPriceStale';

type AlertCoinFieldProps = {
  coinId: string;
  price: AlertPrice;
  onChange: (coinId: string) => void;
  error?: string;
};

/** The coin picker, with the selected coin's price under it. */
export function AlertCoinField({ coinId, price, onChange, error }: AlertCoinFieldProps) {
  const { t } = useTranslation();
  const coin = useCoin(coinId);
  const isStale = useIsPriceStale(coinId);
  const flashColor = usePriceFlash(coinId, Number(coin?.priceUsd));
  const priceVariant = useAmountVariant(price?.text ?? '');
  const myCoinIds = useMyCoinIds();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('alerts.form.coin')}
        value={coinId ? (coin?.name ?? coinId) : undefined}
        placeholder={t('alerts.form.chooseCoin')}
        leading={coin && <CoinIcon coinId={coinId} size={24} />}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {price && (
        <View accessible style={styles.quote}>
          <View>
            <AppText variant="bodySmall" color="textTertiary">
              {isStale ? t('alerts.form.lastKnownPrice') : t('alerts.form.currentPrice')}
            </AppText>
            <AppText variant={priceVariant} color={flashColor} isNumeric>
              {price.text}
            </AppText>
          </View>
          {!isStale && <ChangeBadge changePct={price.change24hPct} isMuted={price.direction === 'neutral'} />}
        </View>
      )}
      <CoinPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedCoinIds={[coinId]}
        suggestedCoinIds={myCoinIds}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
