import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  iconColor?: string;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, iconColor, isSelected }: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={5}
      className={clsx(
        'min-h-[38px] max-w-full flex-row items-center gap-1.5 rounded-pill border px-3.5 active:opacity-70',
        isSelected ? 'border-text bg-text' : 'border-border bg-surface',
      )}
    >
      {icon && (
        <Icon
          icon={icon}
          size={16}
          color={color}
          customColor={isSelected ? undefined : iconColor}
        />
      )}
      <Typography variant="labelSmall" color={color} numberOfLines={1} className="shrink">
        {label}
      </Typography>
    </Pressable>
  );
}
