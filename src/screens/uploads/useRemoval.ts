import { type ComponentProps, useState } from 'react';
import type { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

/** A destructive action and the question that precedes it. */
export interface Removal {
  title: string;
  message: string;
  actionLabel: string;
  action: AppThunk;
}

interface RemovalControls {
  requestRemoval: (removal: Removal) => void;
  sheetProps: ComponentProps<typeof ConfirmSheet>;
}

export function useRemoval(): RemovalControls {
  const dispatch = useAppDispatch();
  // It outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [removal, setRemoval] = useState<Removal | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const confirmRemoval = ({ action }: Removal): void => {
    // The button can be tapped again while the sheet slides away.
    if (isOpen) {
      setIsOpen(false);
      dispatch(action);
    }
  };

  return {
    requestRemoval: requestedRemoval => {
      setRemoval(requestedRemoval);
      setIsOpen(true);
    },
    sheetProps: {
      isOpen,
      onClose: () => setIsOpen(false),
      title: removal?.title ?? '',
      message: removal?.message ?? '',
      cancelLabel: 'Keep it',
      actions: removal
        ? [
            {
              label: removal.actionLabel,
              variant: 'danger',
              onPress: () => confirmRemoval(removal),
            },
          ]
        : [],
    },
  };
}
