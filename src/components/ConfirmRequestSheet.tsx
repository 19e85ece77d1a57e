import type { ReactElement, ReactNode } from 'react';
import { type MessageOverrides, useAsyncAction } from '../hooks/useAsyncAction';
import type { ButtonVariant } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ErrorBanner } from './ErrorBanner';

interface ConfirmRequestSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  /** The sheet closes when this resolves, and shows the reason when it rejects. */
  onConfirm: () => Promise<unknown>;
  messageOverrides?: MessageOverrides;
  children?: ReactNode;
}

/** Confirms an action that waits for the server. */
export function ConfirmRequestSheet({
  onClose,
  confirmLabel,
  confirmVariant,
  onConfirm,
  messageOverrides,
  children,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactElement {
  const { run, isPending, errorMessage, clearError } = useAsyncAction(
    () => onConfirm().then(onClose),
    messageOverrides,
  );

  const closeSheet = (): void => {
    clearError();
    onClose();
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={closeSheet}
      actions={[
        { label: confirmLabel, variant: confirmVariant, onPress: run, isLoading: isPending },
      ]}
    >
      {children}
      <ErrorBanner message={errorMessage} />
    </ConfirmSheet>
  );
}
