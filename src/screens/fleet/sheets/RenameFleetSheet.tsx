import type { ReactElement } from 'react';
import { TextFormSheet } from '../../../components/TextFormSheet';
import { useAppDispatch } from '../../../store/hooks';
import { updateFleet } from '../../../store/thunks/fleetActions';
import { FLEET_NAME_FIELD, validateFleetName } from '../fleetInput';
import type { FleetSheetProps } from '../sheetTypes';

export function RenameFleetSheet({ fleet, ...sheetProps }: FleetSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TextFormSheet
      {...sheetProps}
      title="Rename fleet"
      field={FLEET_NAME_FIELD}
      initialValue={fleet.name}
      submitLabel="Save"
      validate={validateFleetName}
      onSubmit={name => dispatch(updateFleet(fleet.id, { name })).then(sheetProps.onClose)}
    />
  );
}
