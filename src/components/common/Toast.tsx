import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes, spacing } from '../../theme';
import { useIsOverlayOpen, useRegisterToastHeight } from './OverlayProvider';
import { ToastCard, type ToastContent } from './ToastCard';
import { useIsFirstFrame } from './useIsFirstFrame';

const MAX_VISIBLE_COUNT = 3;
/** Above the tab bar, and above a footer with one row of buttons. */
const BOTTOM_OFFSET = sizes.button + 2 * spacing.md + spacing.sm;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const listeners = new Set<(content: ToastContent) => void>();

/** Toasts stack, and a repeated message replaces its earlier copy. */
export function showToast(content: ToastContent): void {
  listeners.forEach((listener) => listener(content));
  AccessibilityInfo.announceForAccessibility(content.message);
}

const omitMessage = (toasts: ToastContent[], { message }: ToastContent) =>
  toasts.filter((toast) => toast.message !== message);

/** Renders the toasts of `showToast`. Mount it once, after everything it must cover. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  const [toasts, setToasts] = useState<ToastContent[]>([]);
  const hasToasts = toasts.length > 0;
  const isFirstFrame = useIsFirstFrame();
  // A screen's main figures are at its top. With a keyboard or a sheet, the user works at the bottom.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const position = useIsOverlayOpen() || isKeyboardVisible ? 'top' : 'bottom';
  const [stackHeight, setStackHeight] = useState(0);
  useRegisterToastHeight(hasToasts && position === 'bottom' ? stackHeight : 0);

  useEffect(() => {
    const addToast = (content: ToastContent) =>
      setToasts((current) => [...omitMessage(current, content), content]);
    listeners.add(addToast);
    return () => void listeners.delete(addToast);
  }, []);

  useEffect(() => {
    if (hasToasts) Toast.show({ type: 'stack', position, autoHide: false, onHide: () => setToasts([]) });
  }, [hasToasts, position]);

  if (isFirstFrame && !hasToasts) return null;

  const renderStack = () =>
    hasToasts && (
      <View
        onLayout={({ nativeEvent }) => setStackHeight(nativeEvent.layout.height)}
        style={styles.stack}
        testID="toast"
      >
        {toasts.slice(0, MAX_VISIBLE_COUNT).map((content) => (
          <ToastCard
            key={content.message}
            content={content}
            onClose={() => setToasts((current) => omitMessage(current, content))}
          />
        ))}
      </View>
    );

  return (
    <Toast
      config={{ stack: renderStack }}
      topOffset={insets.top + spacing.xs}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={animationConfig}
    />
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch', gap: spacing.sm, marginHorizontal: spacing.screen },
});
