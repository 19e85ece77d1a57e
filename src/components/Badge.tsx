import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { Tint } from '../theme/themes';
import { getToneTint, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Overrides `tone`. */
  tint?: Tint;
}

/** Place it in a row, or under `items-start`, so that it does not stretch. */
export function Badge({ label, icon, tone = 'neutral', tint }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { foreground, background } = tint ?? getToneTint(theme, tone);
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1.5 rounded-xl px-2.5 py-1"
      style={{ backgroundColor: background }}
    >
      {icon && <Icon icon={icon} size={14} customColor={foreground} />}
      <Typography variant="badge" className="shrink" style={{ color: foreground }}>
        {label}
      </Typography>
    </View>
  );
}
