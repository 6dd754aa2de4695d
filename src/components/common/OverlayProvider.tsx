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

/** Counts the open sheets and dialogs. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <IsOverlayOpenContext value={openCount > 0}>{children}</IsOverlayOpenContext>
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
