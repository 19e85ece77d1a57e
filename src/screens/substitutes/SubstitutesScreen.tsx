import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export function SubstitutesScreen(): ReactElement {
  return (
    <Screen>
      <Typography role="heading" variant="display">
        Substitutes
      </Typography>
    </Screen>
  );
}
