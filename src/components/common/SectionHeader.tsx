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
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="bodySmall" color="textTertiary" align="right" style={styles.caption}>
          {caption}
        </AppText>
      )}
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
  title: { flexGrow: 1, flexShrink: 1 },
  caption: { flexShrink: 1 },
});
