import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';

export function MediaViewerScreen(): ReactElement {
  return (
    <Screen>
      <Typography role="heading" variant="display">
        MediaViewer
      </Typography>
    </Screen>
  );
}
