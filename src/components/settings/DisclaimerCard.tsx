import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../../theme';
import { AppText, Card } from '../common';

export function DisclaimerCard() {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ShieldAlert color={colors.accentText} size={sizes.icon} />
      <View accessible style={styles.texts}>
        <AppText variant="bodySmall" weight="semibold">
          {t('disclaimer.lead')}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t('disclaimer.body')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
