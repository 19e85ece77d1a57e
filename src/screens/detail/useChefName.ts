import { useAppSelector } from '../../store/hooks';
import { selectChefNames } from '../../store/slices/fleet';

/** The fallback shows until the fleet's member list has caught up with the finds. */
export function useChefName(userId: string): string {
  return useAppSelector(state => selectChefNames(state)[userId]) ?? 'A chef';
}
