import { useImperativeHandle, useState } from 'react';

/** Unlike the library's mock, it shows its content only between `present` and `dismiss`. */
function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}

export const bottomSheetMock = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
};
