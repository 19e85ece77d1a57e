import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export function UploadsScreen(): ReactElement {
  return (
    <Screen>
      <Typography role="heading" variant="display">
        Uploads
      </Typography>
    </Screen>
  );
}
