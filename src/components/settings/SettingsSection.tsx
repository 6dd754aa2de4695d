import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../../theme';
import { AppText, Card, ListRow } from '../common';

type SettingsRow = { icon: LucideIcon; title: string; subtitle?: string; onPress?: () => void };

export function SettingsSection({ title, rows }: { title: string; rows: SettingsRow[] }) {
  const colors = useColors();
  return (
    <View style={styles.section}>
      <AppText variant="bodySmall" weight="medium" color="textTertiary" role="heading">
        {title}
      </AppText>
      <Card variant="list">
        {rows.map(({ icon: Icon, ...row }, index) => (
          <ListRow
            key={row.title}
            {...row}
            leading={<Icon color={colors.textSecondary} size={sizes.icon} strokeWidth={1.8} />}
            hasChevron={row.onPress !== undefined}
            hasDivider={index < rows.length - 1}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
