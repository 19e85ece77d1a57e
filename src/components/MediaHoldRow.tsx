import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferencesChanged, selectIsMediaHeld } from '../store/slices/preferences';
import { SwitchRow } from './SwitchRow';

export function MediaHoldRow(): ReactElement {
  const dispatch = useAppDispatch();
  const isMediaHeld = useAppSelector(selectIsMediaHeld);
  return (
    <SwitchRow
      icon={SatelliteDish}
      label="Hold photos and videos"
      description="Saves satellite data. Text still syncs."
      isOn={isMediaHeld}
      onChange={isOn => dispatch(preferencesChanged({ isMediaHeld: isOn }))}
    />
  );
}
