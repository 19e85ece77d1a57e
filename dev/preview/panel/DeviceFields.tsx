import type { ReactElement } from 'react';
import type { Coordinates } from '../../../src/utils/geo';
import { ANTIBES_HARBOUR, updateDeviceState, useDeviceState } from '../deviceState';
import type { NetworkState } from '../protocol';
import { PermissionFields } from './PermissionFields';
import { SelectField } from './SelectField';

const NETWORK_LABELS: Record<NetworkState, string> = {
  online: 'Online',
  slow: 'Slow satellite link',
  airplane: 'Airplane mode',
  unresponsive: 'Connected, API does not answer',
  unreachable: 'Connected, requests fail',
};

const POSITIONS: [Coordinates | null, string][] = [
  [ANTIBES_HARBOUR, 'Antibes harbour'],
  [{ lat: 43.581, lng: 7.1279 }, 'Antibes market'],
  [{ lat: 43.6955, lng: 7.2755 }, 'Nice market'],
  [{ lat: 39.5675, lng: 2.6395 }, 'Palma'],
  [{ lat: 17.0125, lng: -61.7705 }, 'Antigua'],
  [{ lat: -16.802, lng: 179.99 }, 'Taveuni, Fiji'],
  [{ lat: 30, lng: -40 }, 'Mid-Atlantic'],
  [null, 'No fix'],
];

const POSITION_LABELS = Object.fromEntries(
  POSITIONS.map(([position, label]) => [JSON.stringify(position), label]),
);

export function DeviceFields(): ReactElement {
  const device = useDeviceState();
  return (
    <>
      <SelectField
        label="Network"
        value={device.network}
        labelsByValue={NETWORK_LABELS}
        onChange={network => updateDeviceState({ network })}
      />
      <SelectField
        label="GPS position"
        value={JSON.stringify(device.position)}
        labelsByValue={POSITION_LABELS}
        onChange={positionJson => updateDeviceState({ position: JSON.parse(positionJson) })}
      />
      <PermissionFields />
    </>
  );
}
