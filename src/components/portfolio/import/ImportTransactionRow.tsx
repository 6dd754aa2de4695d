import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportRow } from '../../../api/generated';
import { sizes, spacing, useColors } from '../../../theme';
import { IconTile, Touchable } from '../../common';
import { CoinIcon } from '../../markets/CoinIcon';
import { PortfolioRow } from '../PortfolioRow';
import { useFeeTag } from '../useFeeTag';
import { useTransactionTexts } from '../useTransactionTexts';

type ImportTransactionRowProps = {
  row: ImportRow;
  /** Absent on a row that cannot be unticked. */
  selection?: { isIncluded: boolean; onToggle: () => void };
  onPress?: () => void;
};

export function ImportTransactionRow({ row, selection, onPress }: ImportTransactionRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { line, addition, missingPrice } = row;
  const { estimateTag, ...texts } = useTransactionTexts(row, row.symbol);
  const feeTag = useFeeTag(row);
  const title = addition ? `${t(`portfolio.import.additions.${addition}`)} · ${row.symbol}` : texts.title;
  const lineLabel = t('portfolio.import.line', { line });
  const CheckIcon = selection?.isIncluded ? SquareCheck : Square;
  const icon = addition ? (
    <IconTile icon={CirclePlus} color="blue" size={sizes.logo} />
  ) : (
    <CoinIcon coinId={row.coinId} />
  );

  return (
    <View>
      <PortfolioRow
        {...texts}
        title={title}
        {...(selection?.isIncluded === false && { valueColor: 'textTertiary' })}
        leading={selection ? <View style={styles.checkboxSpacer} /> : icon}
        tags={[
          line > 0 && { label: lineLabel },
          feeTag,
          missingPrice && onPress
            ? { label: t('portfolio.import.enterPrice'), color: 'accent', icon: Pencil }
            : estimateTag,
        ]}
        onPress={onPress}
        testID="import-row"
      />
      {selection && (
        <Touchable
          role="checkbox"
          aria-checked={selection.isIncluded}
          accessibilityLabel={`${lineLabel}, ${title}`}
          onPress={selection.onToggle}
          style={styles.checkbox}
        >
          <CheckIcon
            color={selection.isIncluded ? colors.accentText : colors.textTertiary}
            size={sizes.icon}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checkboxSpacer: { width: sizes.logo },
  // A sibling of the row rather than its child, so that a screen reader reaches it.
  checkbox: {
    position: 'absolute',
    width: sizes.logo + 2 * spacing.md,
    height: sizes.listRow,
    left: spacing.screen - spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
