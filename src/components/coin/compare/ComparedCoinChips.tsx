import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, useColors } from '../../../theme';
import { AppText, CoinLogo, Touchable, useIsNarrowLayout } from '../../common';
import type { ComparedCoin } from './useComparedCoin';

const LOGO_SIZE = 20;

type ComparedCoinChipsProps = {
  comparedCoins: ComparedCoin[];
  onRemove: (coinId: string) => void;
  /** Without it, no coin can be added. */
  onAdd: (() => void) | undefined;
};

/** Pressing a coin removes it, unless it is the only one. */
export function ComparedCoinChips({ comparedCoins, onRemove, onAdd }: ComparedCoinChipsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  function renderCoin({ coinId, coin }: ComparedCoin) {
    const symbol = coin?.symbol ?? coinId;
    const content = (
      <>
        {!isNarrow && <CoinLogo symbol={symbol} imageUrl={coin?.logoUrl ?? null} size={LOGO_SIZE} />}
        <AppText weight="semibold" numberOfLines={1} style={styles.symbol}>
          {symbol}
        </AppText>
      </>
    );
    return comparedCoins.length > 1 ? (
      <Touchable
        key={coinId}
        accessibilityLabel={t('coin.compare.remove', { name: coin?.name ?? coinId })}
        onPress={() => onRemove(coinId)}
        style={styles.chip}
      >
        {content}
        <X color={colors.textTertiary} size={sizes.iconSmall} />
      </Touchable>
    ) : (
      <View key={coinId} style={styles.chip}>
        {content}
      </View>
    );
  }

  return (
    <View style={styles.chips}>
      {comparedCoins.map(renderCoin)}
      {onAdd && (
        <Touchable accessibilityLabel={t('coin.compare.add')} onPress={() => onAdd()} style={styles.chip}>
          <Plus color={colors.accentText} size={sizes.iconSmall} />
          <AppText weight="semibold" color="accent">
            {t('coin.compare.add')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  symbol: { flexShrink: 1 },
}));
