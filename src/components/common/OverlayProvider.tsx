import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

const IsOverlayOpenContext = createContext(false);
const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);
const ToastHeightContext = createContext(0);
const SetToastHeightContext = createContext<((height: number) => void) | null>(null);

/** Counts the open sheets and dialogs, and holds the height of the toasts. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  const [toastHeight, setToastHeight] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <IsOverlayOpenContext value={openCount > 0}>
        <SetToastHeightContext value={setToastHeight}>
          <ToastHeightContext value={toastHeight}>{children}</ToastHeightContext>
        </SetToastHeightContext>
      </IsOverlayOpenContext>
    </SetOpenCountContext>
  );
}

export const useIsOverlayOpen = () => useContext(IsOverlayOpenContext);

export function useRegisterOverlay(isOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount?.((count) => count + 1);
    return () => setOpenCount?.((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

/** The height of the toasts at the bottom of the screen, or 0. */
export const useToastHeight = () => useContext(ToastHeightContext);

export function useRegisterToastHeight(height: number): void {
  const setToastHeight = useContext(SetToastHeightContext);
  useEffect(() => setToastHeight?.(height), [height, setToastHeight]);
}
