import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';

type SectionHeaderProps = {
  title: string;
  /** Small trailing text, such as "3 of 20 active". */
  caption?: string;
  /** A trailing `TextButton` or `HeaderAction`. */
  action?: ReactNode;
};

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" style={styles.text}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="bodySmall" color="textTertiary" style={styles.text}>
            {caption}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the parent's gap, so the title sits nearer its own section than the previous one.
  header: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // The caption moves below a title that leaves it no room.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
