import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card, HeaderAction, IconTile, ListRow } from '../common';
import { useHint } from './useHint';

/** Offers a new user two ways to start, until they dismiss it or finish the guide. */
export function StarterCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPending, dismissHint } = useHint('starterCard');
  if (!isPending) return null;
  return (
    <Card variant="gold" style={styles.card} testID="starter-card">
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {t('firstUse.starter.title')}
        </AppText>
        <HeaderAction icon={X} accessibilityLabel={t('common.close')} onPress={dismissHint} />
      </View>
      <ListRow
        leading={<IconTile icon={Play} />}
        title={t('firstUse.starter.replay')}
        subtitle={t('firstUse.starter.replayDetail')}
        hasChevron
        onPress={() => navigation.navigate('Replay')}
      />
      <ListRow
        leading={<IconTile icon={Footprints} />}
        title={t('firstUse.starter.trade')}
        subtitle={t('firstUse.starter.tradeDetail')}
        hasChevron
        hasDivider={false}
        onPress={() => navigation.navigate('FirstTrade')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: 0, marginBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1 },
});
