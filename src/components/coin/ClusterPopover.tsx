import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { createStyles, radii, spacing } from '../../theme';
import { HeaderAction } from '../common';
import { ClusterHeadline } from './ClusterHeadline';

type ClusterPopoverProps = { cluster: NewsItem; onClose: () => void };

/** The headline of a pressed marker, over the top of the chart. */
export function ClusterPopover({ cluster, onClose }: ClusterPopoverProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.popover} testID="cluster-popover">
      <ClusterHeadline cluster={cluster} style={styles.headline} />
      <HeaderAction icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  popover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceFloating,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  headline: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
}));
