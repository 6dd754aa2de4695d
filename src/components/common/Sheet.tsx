import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { HeaderAction } from './HeaderAction';
import { useBackButton } from './useBackButton';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

type SheetProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Fills the screen and leaves padding and scrolling to `children`, such as a `BottomSheetFlatList`. */
  isFullHeight?: boolean;
};

/** A bottom sheet as tall as its content. It renders at the app's root, outside the screen's own contexts. */
export function Sheet(props: SheetProps) {
  // Stays true after `isOpen` turns false, until the closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  function handleDismiss() {
    setIsMounted(false);
    if (props.isOpen) props.onClose();
  }

  return <SheetModal {...props} onDismiss={handleDismiss} />;
}

function SheetModal({
  isOpen,
  onClose,
  onDismiss,
  title,
  children,
  isFullHeight = false,
}: SheetProps & { onDismiss: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = useNavigation();
  useBackButton(isOpen, onClose);

  // A sheet renders above the navigator, so it would cover a screen that a link or notification opens.
  useEffect(
    () => (isOpen ? navigation.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  const header = (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <HeaderAction icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onDismiss}
      // The default groups the whole sheet into one accessibility element, hiding its controls.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.md}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isFullHeight ? (
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.fullHeightContent}
        >
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
            {header}
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** VoiceOver skips only the siblings of a modal view, and this is the navigator's sibling. */
function SheetContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

// The library's own backdrop, background and handle carry English accessibility text.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
      accessibilityRole={null}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
      accessible={false}
    />
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm },
  handleBar: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  fullHeightContent: { flex: 1 },
});
