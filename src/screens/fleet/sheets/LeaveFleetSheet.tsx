import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmRequestSheet } from '../../../components/ConfirmRequestSheet';
import { ExportLogbookButton } from '../../../components/ExportLogbookButton';
import { useAppDispatch } from '../../../store/hooks';
import { leaveFleet } from '../../../store/thunks/fleetActions';
import type { FleetSheetProps } from '../sheetTypes';
import { UnsentWorkWarning } from './UnsentWorkWarning';

export function LeaveFleetSheet({ fleet, ...sheetProps }: FleetSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title={`Leave ${fleet.name}?`}
      message="Your finds stay with the fleet under your name, and you will no longer see them. Export your logbook first to keep a copy."
      confirmLabel="Leave fleet"
      confirmVariant="danger"
      onConfirm={() => dispatch(leaveFleet(fleet.id))}
    >
      <UnsentWorkWarning />
      <View className="-mb-2.5 pt-2">
        <ExportLogbookButton />
      </View>
    </ConfirmRequestSheet>
  );
}
