import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common';

type IndicatorBlockProps = { name: string; value?: string; explanation?: string; children: ReactNode };

/** A name and value above a bar, with a plain explanation under it. */
export function IndicatorBlock({ name, value, explanation, children }: IndicatorBlockProps) {
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <AppText weight="semibold" style={styles.name}>
          {name}
        </AppText>
        {value !== undefined && (
          <AppText weight="semibold" isNumeric>
            {value}
          </AppText>
        )}
      </View>
      {children}
      {explanation !== undefined && (
        <AppText variant="bodySmall" color="textSecondary">
          {explanation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
