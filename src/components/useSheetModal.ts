import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useDismissToast } from './Toast';

interface SheetModalProps {
  ref: RefObject<BottomSheetModal | null>;
  onChange: (index: number) => void;
  onDismiss: () => void;
}

/**
 * Keeps an imperative `BottomSheetModal` in step with `isOpen`. The modal can ignore a call that
 * arrives while it is moving, so the state is checked again whenever a movement ends.
 */
export function useSheetModal(
  isOpen: boolean,
  onClose: () => void,
  onOpened?: () => void,
): SheetModalProps {
  const modalRef = useRef<BottomSheetModal>(null);
  const isOpenRef = useRef(false);
  const isDismissingRef = useRef(false);
  const dismissToast = useDismissToast();

  useEffect(() => {
    const wasOpen = isOpenRef.current;
    isOpenRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      dismissToast();
      modalRef.current?.present();
    } else if (wasOpen) {
      isDismissingRef.current = true;
      modalRef.current?.dismiss();
    }
  }, [dismissToast, isOpen]);

  return {
    ref: modalRef,
    onChange: index => {
      if (index < 0) {
        return;
      }
      if (isOpenRef.current) {
        isDismissingRef.current = false;
        onOpened?.();
      } else {
        modalRef.current?.dismiss();
      }
    },
    onDismiss: () => {
      const wasDismissedByUser = !isDismissingRef.current;
      isDismissingRef.current = false;
      if (!isOpenRef.current) {
        return;
      }
      if (wasDismissedByUser) {
        isOpenRef.current = false;
        onClose();
      } else {
        modalRef.current?.present();
      }
    },
  };
}
