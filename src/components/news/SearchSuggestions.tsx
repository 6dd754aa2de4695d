import { StyleSheet, View } from 'react-native';
import { useCoins, useRankedCoinIds } from '../../store/market';
import { spacing } from '../../theme';
import { Chip, CoinLogo } from '../common';

const SUGGESTION_COUNT = 6;

/** The names of the largest coins, as search terms. */
export function SearchSuggestions({ onSelect }: { onSelect: (term: string) => void }) {
  const coinIds = useRankedCoinIds().slice(0, SUGGESTION_COUNT);
  const coins = Object.values(useCoins(coinIds)).filter((coin) => coin !== undefined);
  return (
    <View style={styles.chips}>
      {coins.map(({ id, name, symbol, logoUrl }) => (
        <Chip
          key={id}
          label={name}
          leading={<CoinLogo symbol={symbol} imageUrl={logoUrl} size={18} />}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
