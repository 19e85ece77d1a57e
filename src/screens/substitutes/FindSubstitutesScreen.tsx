import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export function FindSubstitutesScreen(): ReactElement {
  return (
    <Screen>
      <Typography role="heading" variant="display">
        FindSubstitutes
      </Typography>
    </Screen>
  );
}
