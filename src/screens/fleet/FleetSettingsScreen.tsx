import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export function FleetSettingsScreen(): ReactElement {
  return (
    <Screen>
      <Typography role="heading" variant="display">
        FleetSettings
      </Typography>
    </Screen>
  );
}
