import { useState } from 'react';
import { useAdapters } from '../adapters/DeviceAdapters';
import type { PositionResult } from '../adapters/system';
import { positionApi } from '../store/api/positionApi';
import { useAppDispatch } from '../store/hooks';

export const NO_FIX_MESSAGE = "Couldn't get a GPS fix. Check that location is on and try again.";

interface ChefLocator {
  /** Asks for permission if the system still allows it, then takes a fresh fix. */
  locateChef: () => Promise<PositionResult>;
  isLocating: boolean;
}

export function useLocateChef(): ChefLocator {
  const dispatch = useAppDispatch();
  const { permissions } = useAdapters();
  const [isLocating, setIsLocating] = useState(false);

  const locateChef = async (): Promise<PositionResult> => {
    if ((await permissions.request('location')) !== 'granted') {
      return { status: 'permission_denied' };
    }
    setIsLocating(true);
    const { data } = await dispatch(
      positionApi.endpoints.getChefPosition.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    setIsLocating(false);
    return data ?? { status: 'unavailable' };
  };

  return { locateChef, isLocating };
}
