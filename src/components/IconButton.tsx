import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { shadows } from '../theme/shadows';
import { Icon } from './Icon';

const VARIANTS = {
  plain: { className: 'h-12 w-12', color: 'text', iconSize: 24, style: undefined },
  outline: {
    className: 'h-12 w-12 border border-border bg-surface',
    color: 'text',
    iconSize: 22,
    style: undefined,
  },
  floating: {
    className: 'h-12 w-12 border border-floating-border bg-surface',
    color: 'text',
    iconSize: 22,
    style: shadows.floating,
  },
  accent: {
    className: 'h-[60px] w-[60px] bg-accent',
    color: 'onAccent',
    iconSize: 28,
    style: shadows.floating,
  },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
}: IconButtonProps): ReactElement {
  const { className, color, iconSize, style } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx('items-center justify-center rounded-pill active:opacity-70', className)}
      style={style}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
