// The library's own mock renders a modal's content in place and always. This one uses a portal,
// as the library does, and renders the content only between `present` and `dismiss`.
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

type ModalProps = {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
};

function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented && <Portal>{children}</Portal>;
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
