import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { shadows } from '../theme/shadows';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface FloatingPillProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label does not name the action. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** A labelled button that floats over a map. */
export function FloatingPill({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
}: FloatingPillProps): ReactElement {
  const { colors } = useTheme();
  const color = isDisabled ? 'textSecondary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className="min-h-12 shrink flex-row items-center gap-2 rounded-pill border border-floating-border bg-surface px-[18px] py-1 active:opacity-70"
      style={shadows.floating}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon icon={icon} size={18} color={color} />
      )}
      <Typography variant="label" color={color} numberOfLines={2} className="shrink">
        {label}
      </Typography>
    </Pressable>
  );
}
