import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '../theme/themes';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label needs its context. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: ColorName;
}

/** An inline action, such as "Change" or "Undo". */
export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      hitSlop={8}
      className="min-h-8 min-w-8 flex-row items-center justify-center gap-1.5 active:opacity-60"
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Typography variant="label" color={color}>
        {label}
      </Typography>
    </Pressable>
  );
}
