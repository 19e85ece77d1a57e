import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { Typography } from './Typography';

interface EmptyStateProps {
  /** An `IconCircle` or a `CategoryFan`. */
  illustration?: ReactElement;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon; variant?: ButtonVariant };
}

/** An empty, no-match or error state. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 p-6">
      {illustration && <View className="pb-2">{illustration}</View>}
      <Typography role="heading" variant="title" className="text-center">
        {title}
      </Typography>
      <Typography variant="bodySmall" color="textSecondary" className="text-center">
        {message}
      </Typography>
      {action && <Button {...action} className="mt-2 self-stretch" />}
    </View>
  );
}
