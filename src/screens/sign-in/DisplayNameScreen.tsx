import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export function DisplayNameScreen(): ReactElement {
  return (
    <Screen>
      <Typography role="heading" variant="display">
        DisplayName
      </Typography>
    </Screen>
  );
}
