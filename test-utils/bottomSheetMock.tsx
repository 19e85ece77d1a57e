import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

interface ModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** The library's modal waits for native layout events, and its own mock never hides its content. */
export function BottomSheetModal({ ref, onDismiss, children }: ModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented && children;
}
