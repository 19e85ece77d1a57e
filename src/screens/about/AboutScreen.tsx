import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <Typography role="heading" variant="display">
        About
      </Typography>
    </Screen>
  );
}
