import type { ReactElement, ReactNode } from 'react';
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
  return (
    <Sheet {...sheetProps}>
      <Typography color="textSecondary">{message}</Typography>
      {children}
      <View className="gap-2.5 pt-2">
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
        <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
