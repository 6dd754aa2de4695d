import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { HeaderAction } from './HeaderAction';
import { LogoMark } from './LogoMark';

type TabHeaderProps = {
  title: string;
  /** `HeaderAction`s, shown before the settings gear. */
  actions?: ReactNode;
  hasLogo?: boolean;
  /** Shown after the title, or below it when both do not fit. */
  badge?: ReactNode;
};

export function TabHeader({ title, badge, actions, hasLogo = false }: TabHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasLogo && <LogoMark height={26} />}
      <View style={styles.titles}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {badge}
      </View>
      <View style={styles.actions}>
        {actions}
        <HeaderAction
          icon={Settings}
          accessibilityLabel={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
