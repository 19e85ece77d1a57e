import type { ReactElement } from 'react';
import { Typography } from './Typography';

/** A longer title, such as one with a fleet's name in it, would fill a small screen. */
const DISPLAY_MAX_LENGTH = 32;

interface ScreenTitleProps {
  className?: string;
  children: string;
}

export function ScreenTitle({ className, children }: ScreenTitleProps): ReactElement {
  const variant = children.length > DISPLAY_MAX_LENGTH ? 'title' : 'display';
  return (
    <Typography role="heading" variant={variant} className={className}>
      {children}
    </Typography>
  );
}
