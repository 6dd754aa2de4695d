import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useCoin, useRankedCoinIds } from '../../store/market';
import { coinChosen } from '../../store/market/recentCoinsSlice';
import { spacing } from '../../theme';
import { CoinLogo, ListRow, SearchField, Sheet, useBottomPadding } from '../common';
import { CoinListPlaceholder } from './CoinListPlaceholder';
import { getCoinChangeColor } from './getCoinChangeColor';
import { NoMatchState } from './NoMatchState';
import { useMatchingCoinIds } from './useCoinIds';

type CoinPickerProps = {
  onSelect: (coinId: string) => void;
  /** Shown with a check mark. */
  selectedCoinIds?: readonly string[];
  /** Listed before recent coins while the search is blank, such as the user's own coins. */
  suggestedCoinIds?: readonly string[];
};

type CoinPickerSheetProps = CoinPickerProps & {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Keeps the sheet open after a selection. */
  isMultiSelect?: boolean;
};

export function CoinPickerSheet({
  isOpen,
  onClose,
  title,
  isMultiSelect = false,
  onSelect,
  ...pickerProps
}: CoinPickerSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function selectCoin(coinId: string) {
    dispatch(coinChosen(coinId));
    if (!isMultiSelect) onClose();
    onSelect(coinId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t('markets.picker.title')} isFullHeight>
      <CoinPicker {...pickerProps} onSelect={selectCoin} />
    </Sheet>
  );
}

function CoinPicker({ onSelect, selectedCoinIds = [], suggestedCoinIds = [] }: CoinPickerProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const matchingIds = useMatchingCoinIds(query);
  const isListLoaded = useRankedCoinIds().length > 0;
  const recentIds = useAppSelector((state) => state.recentCoins);
  // Fixed while the sheet is open, so that a selection does not move rows under the user's finger.
  const [leadingIds] = useState(() => [...suggestedCoinIds, ...recentIds]);
  // Without a selection, the rows keep no space for a check mark.
  const hasSelection = selectedCoinIds.length > 0;
  const coinIds =
    query.trim() === '' && isListLoaded ? [...new Set([...leadingIds, ...matchingIds])] : matchingIds;

  return (
    <>
      <View style={styles.inset}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('markets.search.placeholder')} />
      </View>
      <BottomSheetFlatList
        key={query}
        data={coinIds}
        keyExtractor={(coinId: string) => coinId}
        renderItem={({ item }: { item: string }) => (
          <CoinPickerRow
            coinId={item}
            isSelected={hasSelection ? selectedCoinIds.includes(item) : undefined}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          isListLoaded ? <NoMatchState query={query} onClear={() => setQuery('')} /> : <CoinListPlaceholder />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.inset, { paddingBottom }]}
      />
    </>
  );
}

type CoinPickerRowProps = { coinId: string; isSelected?: boolean; onSelect: (coinId: string) => void };

function CoinPickerRow({ coinId, isSelected, onSelect }: CoinPickerRowProps) {
  const { formatConvertedPrice, formatSignedPercent } = useFormatters();
  const coin = useCoin(coinId);
  const converter = useCurrencyConverter();
  if (!coin) return null;
  return (
    <ListRow
      leading={<CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} />}
      title={coin.symbol}
      titleColor={isSelected ? 'accent' : undefined}
      subtitle={coin.name}
      isTruncated
      value={formatConvertedPrice(coin.priceUsd)}
      detail={formatSignedPercent(converter.convertChangePct(coin.change24hPct))}
      detailColor={getCoinChangeColor(coin, converter)}
      isSelected={isSelected}
      onPress={() => onSelect(coinId)}
      testID={`coin-option-${coinId}`}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screen },
});
