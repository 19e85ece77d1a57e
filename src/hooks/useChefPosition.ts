import { positionApi } from '../store/api/positionApi';
import type { Coordinates } from '../utils/geo';
import { useOnForeground } from './useOnForeground';

const MAX_FIX_AGE_SEC = 60;

/** Returns the chef's position for distances, or null without one. It never prompts. */
export function useChefPosition(): Coordinates | null {
  const { position, refetch } = positionApi.useGetChefPositionQuery(undefined, {
    refetchOnMountOrArgChange: MAX_FIX_AGE_SEC,
    selectFromResult: ({ data }) => ({
      position: data?.status === 'located' ? data.position : null,
    }),
  });
  useOnForeground(refetch);
  return position;
}
