import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogHost } from './DialogHost';
import { useIsOverlayOpen } from './OverlayProvider';

/**
 * Renders sheets and dialogs above `children`, which screen readers skip while one is open.
 * `accessibilityViewIsModal` cannot do that: TalkBack ignores it, and VoiceOver would skip the toasts too.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const isOverlayOpen = useIsOverlayOpen();
  return (
    <BottomSheetModalProvider>
      <View
        accessibilityElementsHidden={isOverlayOpen}
        importantForAccessibility={isOverlayOpen ? 'no-hide-descendants' : 'auto'}
        // A flattened view would move the native stack to a new parent whenever these props change.
        collapsable={false}
        style={styles.screens}
      >
        {children}
      </View>
      <DialogHost />
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
