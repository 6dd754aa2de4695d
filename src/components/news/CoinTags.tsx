import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useCoin } from '../../store/market';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { AppText, CoinLogo, SignedText, Touchable } from '../common';

const TAG_HEIGHT = 24;
const TARGET_OVERHANG = (sizes.touchTarget - TAG_HEIGHT) / 2;

function CoinTag({ coinId }: { coinId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatSignedPercent } = useFormatters();
  const coin = useCoin(coinId);
  const changePct = useCurrencyConverter().convertChangePct(coin?.change24hPct);
  if (!coin) return null;

  const change = formatSignedPercent(changePct);
  return (
    <Touchable
      accessibilityLabel={`${coin.name}, ${change}`}
      onPress={() => navigation.navigate('CoinDetail', { coinId }, { pop: true })}
      style={styles.target}
    >
      <View style={styles.tag}>
        <CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} size={14} />
        <AppText variant="bodySmall" weight="medium" numberOfLines={1} style={styles.symbol}>
          {coin.symbol}
        </AppText>
        <SignedText variant="bodySmall" value={changePct}>
          {change}
        </SignedText>
      </View>
    </Touchable>
  );
}

/** Each coin with its live 24-hour change. A tag opens its coin. */
export function CoinTags({ coinIds }: { coinIds: string[] }) {
  const styles = useStyles();
  if (coinIds.length === 0) return null;
  return (
    <View style={styles.tags}>
      {coinIds.map((coinId) => (
        <CoinTag key={coinId} coinId={coinId} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -TARGET_OVERHANG },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  tag: {
    minHeight: TAG_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
  symbol: { flexShrink: 1 },
}));
