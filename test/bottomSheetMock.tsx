import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';

/** Unlike the library's mock, it shows its content only between `present` and `dismiss`, and outside the screen. */
function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

export const bottomSheetMock = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
