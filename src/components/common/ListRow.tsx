import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, sizes, spacing, useColors, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Limits the title and subtitle to one line each, for names of any length. */
  isTruncated?: boolean;
  value?: string;
  valueColor?: ColorName;
  /** A second line under `value`. */
  detail?: string;
  detailColor?: ColorName;
  /** A `CoinLogo`, `Monogram` or `IconTile`. */
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can be a control such as a `Switch`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Shows a check mark. `false` keeps its space beside a `value`, so that the values of a list align. */
  isSelected?: boolean;
  hasDivider?: boolean;
  onPress?: () => void;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function ListRow(props: ListRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const { title, subtitle, value, detail, onPress, hasDivider = true } = props;
  const numberOfLines = props.isTruncated ? 1 : undefined;
  const label = props.accessibilityLabel ?? [title, subtitle, value, detail].filter(Boolean).join(', ');
  const content = (
    <>
      {props.leading}
      <View style={styles.texts}>
        <AppText weight="semibold" color={props.titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="bodySmall"
            color={props.subtitleColor ?? 'textTertiary'}
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <View style={styles.values}>
          <AppText weight="semibold" color={props.valueColor} align="right" isNumeric>
            {value}
          </AppText>
          {detail !== undefined && (
            <AppText variant="bodySmall" color={props.detailColor ?? 'textTertiary'} align="right" isNumeric>
              {detail}
            </AppText>
          )}
        </View>
      )}
      {props.isSelected && <Check color={colors.accentText} size={sizes.icon} />}
      {props.isSelected === false && value !== undefined && <View style={styles.checkSpacer} />}
      {props.hasChevron && <ChevronRight color={colors.textTertiary} size={sizes.icon} />}
    </>
  );
  return (
    <View style={[styles.row, hasDivider && styles.divided, props.style]} testID={props.testID}>
      {onPress ? (
        <Touchable
          accessibilityLabel={label}
          aria-selected={props.isSelected}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={props.accessibilityLabel} style={styles.main}>
          {content}
        </View>
      )}
      {props.trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  main: {
    flex: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  checkSpacer: { width: sizes.icon },
  values: { maxWidth: '55%', gap: 2 },
}));
