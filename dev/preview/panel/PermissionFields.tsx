import type { ReactElement } from 'react';
import { updateDeviceState, useDeviceState } from '../deviceState';
import { SelectField } from './SelectField';

const PERMISSION_LABELS = { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked yet' };

export function PermissionFields(): ReactElement {
  const device = useDeviceState();
  return (
    <>
      <SelectField
        label="Location access"
        value={device.locationPermission}
        labelsByValue={PERMISSION_LABELS}
        onChange={locationPermission => updateDeviceState({ locationPermission })}
      />
      <SelectField
        label="Camera access"
        value={device.cameraPermission}
        labelsByValue={PERMISSION_LABELS}
        onChange={cameraPermission => updateDeviceState({ cameraPermission })}
      />
    </>
  );
}
