import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { HeaderAction } from './HeaderAction';
import { useRegisterOverlay } from './OverlayProvider';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetSurfaces';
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
  // The library ignores `present` during a dismissal, so each opening mounts a new modal once the last has gone.
  const [openingCount, setOpeningCount] = useState(0);
  const [dismissalCount, setDismissalCount] = useState(0);
  const isMounted = openingCount > dismissalCount;
  if (props.isOpen && !isMounted) setOpeningCount(openingCount + 1);
  if (!isMounted) return null;

  return <SheetModal key={openingCount} {...props} onDismiss={() => setDismissalCount(openingCount)} />;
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
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<Text>(null);
  const phaseRef = useRef<'opening' | 'open' | 'closing'>('opening');
  useBackButton(isOpen, onClose);
  useRegisterOverlay(isOpen);

  // A sheet renders above the navigator, so it would cover a screen that a link or notification opens.
  useEffect(
    () => (isOpen ? navigation.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  const dismissModal = useEffectEvent(() => {
    const hasOpened = phaseRef.current === 'open';
    phaseRef.current = 'closing';
    modalRef.current?.dismiss();
    // The library never reports the dismissal of a sheet that it has yet to lay out.
    if (!hasOpened) onDismiss();
  });

  useEffect(() => {
    if (phaseRef.current === 'closing') return;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else dismissModal();
  }, [isOpen]);

  function handleIndexChange(index: number) {
    if (index < 0 || phaseRef.current !== 'opening') return;
    phaseRef.current = 'open';
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  function handleDismiss() {
    const isDismissedByUser = phaseRef.current !== 'closing';
    phaseRef.current = 'closing';
    if (isDismissedByUser) onClose();
    onDismiss();
  }

  const header = (
    <View style={styles.header}>
      <AppText ref={titleRef} variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <HeaderAction icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleIndexChange}
      onDismiss={handleDismiss}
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
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isFullHeight ? (
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.fullHeightContent}
        >
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-label={title} onAccessibilityEscape={onClose}>
            {header}
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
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
