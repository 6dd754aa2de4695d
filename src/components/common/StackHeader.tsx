import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { HeaderAction } from './HeaderAction';

type StackHeaderProps = {
  title?: string;
  /** Custom content in place of `title`. */
  children?: ReactNode;
  /** Small trailing text, such as "4 of 5 left today". */
  caption?: string;
  actions?: ReactNode;
  /** Shows a close icon instead of the back chevron. */
  isModal?: boolean;
  onBack?: () => void;
};

export function StackHeader({
  title,
  children,
  caption,
  actions,
  isModal = false,
  onBack,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <HeaderAction
        icon={isModal ? X : ChevronLeft}
        color="textPrimary"
        accessibilityLabel={isModal ? t('common.close') : t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        )}
        {children}
      </View>
      {caption !== undefined && (
        <AppText variant="bodySmall" color="textTertiary" align="right" style={styles.caption}>
          {caption}
        </AppText>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  caption: { maxWidth: '40%', marginLeft: spacing.sm, marginRight: spacing.md },
});
