import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  actions: { label: string; onPress: () => void; variant?: ButtonVariant; isLoading?: boolean }[];
  cancelLabel?: string;
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  actions,
  cancelLabel = 'Cancel',
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  // An action that leaves the screen unmounts this component, but its buttons stay while the
  // sheet slides out. A second tap on one must not run the action again.
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <Sheet {...sheetProps}>
      <Typography color="textSecondary">{message}</Typography>
      {children}
      <View className="gap-2.5 pt-2">
        {actions.map(({ onPress, ...buttonProps }) => (
          <Button
            key={buttonProps.label}
            {...buttonProps}
            onPress={() => isMountedRef.current && onPress()}
          />
        ))}
        <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
