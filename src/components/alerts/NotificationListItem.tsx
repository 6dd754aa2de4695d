import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecentNotification } from '../../api/generated';
import { createStyles, sizes, spacing } from '../../theme';
import { AppText, IconTile, Tag, Touchable } from '../common';
import { CoinIcon } from '../markets/CoinIcon';
import { useAgeFormatter } from '../news/useAgeFormatter';

type NotificationListItemProps = { notification: RecentNotification; nowMs: number; onPress: () => void };

export function NotificationListItem({ notification, nowMs, onPress }: NotificationListItemProps) {
  const styles = useStyles();
  const { title, body, target, createdAt, isRead } = notification;
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();
  const time = formatAge(createdAt, nowMs);
  const label = [!isRead && t('alerts.recent.new'), title, body, time].filter(Boolean).join(', ');
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.row}>
      {target.type === 'coin' ? (
        <CoinIcon coinId={target.coinId} />
      ) : (
        <IconTile icon={Zap} size={sizes.logo} />
      )}
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {body}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {time}
        </AppText>
      </View>
      {!isRead && <Tag label={t('alerts.recent.new')} color="accent" />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, gap: 2 },
}));
