import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { Icon } from './Icon';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-primary-muted', color: 'primary' },
  outline: { className: 'border border-border bg-surface', color: 'text' },
  accent: { className: 'bg-accent-muted', color: 'accent' },
  success: { className: 'bg-success-muted', color: 'success' },
  danger: { className: 'bg-danger-muted', color: 'danger' },
  plain: { className: '', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'min-h-[54px] flex-row items-center justify-center gap-2 rounded-pill px-3 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <Typography variant="button" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Pressable>
  );
}
