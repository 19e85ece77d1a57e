import type { ReactElement } from 'react';
import { Typography } from './Typography';

interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps): ReactElement {
  return (
    <Typography role="heading" variant="overline" color="textSecondary">
      {children}
    </Typography>
  );
}
