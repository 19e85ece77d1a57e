import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { shadows } from '../theme/shadows';
import { useTheme } from '../theme/ThemeProvider';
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
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className, color, iconSize, style } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className={clsx('items-center justify-center rounded-pill active:opacity-70', className)}
      style={style}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} size={iconSize} color={color} />
      )}
    </Pressable>
  );
}
