import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { shadows } from '../theme/shadows';
import { getToneTint, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  isFloating?: boolean;
}

export function Banner({
  icon,
  tone,
  title,
  message,
  action,
  isFloating,
}: BannerProps): ReactElement {
  const { background } = getToneTint(useTheme(), tone);
  const color = tone === 'neutral' ? 'text' : tone;
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-input px-3.5 py-2.5',
        isFloating && 'border border-floating-border',
      )}
      style={[{ backgroundColor: background }, isFloating && shadows.floating]}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <Typography variant="label" color={color}>
          {title}
        </Typography>
        {message ? (
          <Typography variant="caption" color={tone === 'warning' ? color : 'textSecondary'}>
            {message}
          </Typography>
        ) : null}
      </View>
      {action && <TextButton {...action} color={tone === 'neutral' ? 'primary' : tone} />}
    </View>
  );
}
