import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** A colour outside the semantic palette, such as a category's. It overrides `color`. */
  customColor?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  customColor,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={customColor ?? colors[color]} />
    </View>
  );
}
