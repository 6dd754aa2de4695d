import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 7000;

const TONES = {
  info: { Icon: Info, color: 'accentText' },
  success: { Icon: CircleCheck, color: 'positiveText' },
  error: { Icon: CircleAlert, color: 'negativeText' },
} as const;

export type ToastContent = {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
};

/** Calls `onClose` after its time on screen, which starts again when `content` is replaced. */
export function ToastCard({ content, onClose }: { content: ToastContent; onClose: () => void }) {
  const colors = useColors();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { message, tone = 'info', action } = content;
  const { Icon, color } = TONES[tone];

  const handleTimeout = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(handleTimeout, content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <View style={styles.toast}>
      <Icon color={colors[color]} size={sizes.icon} />
      <AppText variant={isNarrow ? 'bodySmall' : 'bodyMedium'} weight="medium" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlTrack,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceFloating,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
