import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Typography } from './Typography';

/** A longer title, such as one with a fleet's name in it, would fill a small screen. */
const DISPLAY_MAX_LENGTH = 32;

interface ScreenTitleProps extends Pick<TextProps, 'className' | 'selectable'> {
  children: string;
}

export function ScreenTitle({ children, ...textProps }: ScreenTitleProps): ReactElement {
  const variant = children.length > DISPLAY_MAX_LENGTH ? 'title' : 'display';
  return (
    <Typography role="heading" variant={variant} {...textProps}>
      {children}
    </Typography>
  );
}
