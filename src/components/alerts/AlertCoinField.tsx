import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCoin } from '../../store/market';
import { useMyCoinIds } from '../../store/portfolio/useMyCoinIds';
import { spacing } from '../../theme';
import { AppText, ChangeBadge, PriceText, SelectField } from '../common';
import { CoinIcon } from '../markets/CoinIcon';
import { CoinPickerSheet } from '../markets/CoinPickerSheet';
import { useIsPriceStale } from './useIsPriceStale';

type AlertCoinFieldProps = { coinId: string; onChange: (coinId: string) => void; error?: string };

/** The coin picker, with the selected coin's price under it. */
export function AlertCoinField({ coinId, onChange, error }: AlertCoinFieldProps) {
  const { t } = useTranslation();
  const coin = useCoin(coinId);
  const isStale = useIsPriceStale(coinId);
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
      {coin && (
        <View accessible style={styles.quote}>
          <View>
            <AppText variant="bodySmall" color="textTertiary">
              {isStale ? t('alerts.form.lastKnownPrice') : t('alerts.form.currentPrice')}
            </AppText>
            <PriceText variant="display" coinId={coinId} priceUsd={coin.priceUsd} />
          </View>
          {!isStale && <ChangeBadge changePct={coin.change24hPct} />}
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
