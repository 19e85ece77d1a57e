import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../theme/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Typography({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
