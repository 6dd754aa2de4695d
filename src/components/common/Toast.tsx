import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 7000;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TONES = {
  info: { Icon: Info, color: 'accentText' },
  success: { Icon: CircleCheck, color: 'positiveText' },
  error: { Icon: CircleAlert, color: 'negativeText' },
} as const;

type ToastContent = {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
};

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastCard({
  props: { message, tone = 'info', action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  const colors = useColors();
  const styles = useStyles();
  const { Icon, color } = TONES[tone];
  const isNarrow = useIsNarrowLayout();
  // The library keeps a hidden toast mounted off screen, where screen readers would still find it.
  if (!isVisible) return null;
  return (
    <View style={styles.toast} testID="toast">
      <Icon color={colors[color]} size={sizes.icon} />
      <AppText variant={isNarrow ? 'bodySmall' : 'bodyMedium'} weight="medium" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library calls each entry as a plain function, so the card's hooks need an element of their own.
const TOAST_CONFIG: ToastConfig = {
  message: (params: ToastConfigParams<ToastContent>) => <ToastCard {...params} />,
};

/** Renders the toasts of `showToast`. Mount it once, after everything it must cover. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={TOAST_CONFIG} topOffset={top + sizes.header} animationConfig={animationConfig} />;
}

const useStyles = createStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlTrack,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceFloating,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
