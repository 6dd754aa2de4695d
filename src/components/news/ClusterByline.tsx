import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Tag } from '../common';

export function ClusterByline({ byline, isBreaking }: { byline: string; isBreaking: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.byline}>
      {isBreaking && <Tag icon={Zap} color="negative" label={t('news.breaking')} />}
      <AppText variant="bodySmall" color="textTertiary" style={styles.text}>
        {byline}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
