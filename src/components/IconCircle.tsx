import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { getToneTint, type Tone } from '../theme/tones';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 88 }: IconCircleProps): ReactElement {
  const { foreground, background } = getToneTint(useTheme(), tone);
  return (
    <View
      className="items-center justify-center rounded-pill"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Icon icon={icon} size={size * 0.46} customColor={foreground} />
    </View>
  );
}
