import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAST_DAY } from '../../domain/replay/candles';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText, Button, Card, useIsNarrowLayout } from '../common';
import { ReplayIllustration } from './ReplayIllustration';

/** Leads to a new replay, or to the one in progress. */
export function ReplayCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const day = useAppSelector((state) => state.replay.active?.day);

  function getActionLabel() {
    if (day === undefined) return t('replay.card.start');
    return day === LAST_DAY ? t('replay.card.showResult') : t('replay.card.continue', { day });
  }

  return (
    <Card variant="gold" testID="replay-card">
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {t('replay.title')}
          </AppText>
          <AppText color="textSecondary">{t('replay.card.summary')}</AppText>
        </View>
        <ReplayIllustration width={isNarrow ? 88 : 132} height={64} />
      </View>
      <Button label={getActionLabel()} icon={Play} onPress={() => navigation.navigate('Replay')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
