import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, Button, Card, Monogram } from '../common';

export function ProfileCard({ user }: { user: Pick<User, 'displayName' | 'email'> }) {
  return (
    <Card variant="gold" style={styles.row}>
      <Monogram text={user.displayName} size={48} />
      <View accessible style={styles.texts}>
        <AppText variant="heading" numberOfLines={1}>
          {user.displayName}
        </AppText>
        <AppText color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
    </Card>
  );
}

export function GuestProfileCard({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card variant="gold">
      <View style={styles.guestTexts}>
        <AppText variant="heading">{t('settings.guest.title')}</AppText>
        <AppText color="textSecondary">{t('auth.signIn.subtitle')}</AppText>
      </View>
      <Button label={label} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  guestTexts: { gap: spacing.xs },
});
