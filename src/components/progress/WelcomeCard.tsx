import Rocket from 'lucide-react-native/icons/rocket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card } from '../common';
import { HexEmblem } from './HexEmblem';

export function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <Card variant="gold" style={styles.card}>
      <HexEmblem icon={Rocket} color="gold" size={60} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {t('progress.welcome.title')}
        </AppText>
        <AppText color="textSecondary">{t('progress.welcome.message')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs },
});
