import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useLogbookExport } from '../hooks/useLogbookExport';
import { Button } from './Button';

/** Offered before an action that takes the chef's logbook off the phone. */
export function ExportLogbookButton(): ReactElement {
  const { exportLogbook, isExporting } = useLogbookExport();
  return (
    <Button
      label="Export my logbook"
      icon={Download}
      variant="secondary"
      isLoading={isExporting}
      onPress={exportLogbook}
    />
  );
}
