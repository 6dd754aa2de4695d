import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { createStyles, sizes, spacing } from '../../theme';
import { AppText, ListRow, Tag, Touchable } from '../common';

type RowTag = ComponentProps<typeof Tag>;

type PortfolioRowProps = Pick<
  ComponentProps<typeof ListRow>,
  'leading' | 'title' | 'subtitle' | 'value' | 'valueColor' | 'detail' | 'detailColor' | 'onPress' | 'testID'
> & {
  /** Falsy entries are skipped. */
  tags?: (RowTag | false)[];
  note?: string;
};

/** A `ListRow` with a third line for tags and a note. */
export function PortfolioRow({ tags = [], note, onPress, testID, ...rowProps }: PortfolioRowProps) {
  const styles = useStyles();
  const shownTags = tags.filter((tag) => tag !== false);
  const { title, subtitle, value, detail } = rowProps;
  const accessibilityLabel = [title, subtitle, value, detail, ...shownTags.map(({ label }) => label), note]
    .filter(Boolean)
    .join(', ');
  const content = (
    <View aria-hidden>
      <ListRow {...rowProps} hasDivider={false} />
      {(shownTags.length > 0 || Boolean(note)) && (
        <View style={styles.footer}>
          {shownTags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
          {Boolean(note) && (
            <AppText variant="bodySmall" color="textSecondary" numberOfLines={2} style={styles.note}>
              {note}
            </AppText>
          )}
        </View>
      )}
    </View>
  );

  const containerProps = { accessibilityLabel, style: styles.row, testID };
  return onPress ? (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { marginHorizontal: spacing.screen, borderBottomWidth: 1, borderBottomColor: colors.divider },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.sm,
    marginLeft: sizes.logo + spacing.md,
    paddingBottom: spacing.md,
  },
  note: { flexShrink: 1 },
}));
