import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogHost } from './DialogHost';

const IsSheetOpenContext = createContext(false);
const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Renders sheets and dialogs above `children`, which screen readers skip while one is open. `accessibilityViewIsModal` cannot do
 * that: TalkBack ignores it, and VoiceOver would skip the toasts too.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          accessibilityElementsHidden={openCount > 0}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          // A flattened view would move the native stack to a new parent whenever these props change.
          collapsable={false}
          style={styles.screens}
        >
          <IsSheetOpenContext value={openCount > 0}>{children}</IsSheetOpenContext>
        </View>
        <DialogHost />
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

export const useIsSheetOpen = () => useContext(IsSheetOpenContext);

export function useHideScreensFromReader(isSheetOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isSheetOpen) return;
    setOpenCount?.((count) => count + 1);
    return () => setOpenCount?.((count) => count - 1);
  }, [isSheetOpen, setOpenCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
