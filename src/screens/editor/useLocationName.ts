import { useMemo } from 'react';
import { isGpsFix } from '../../store/drafts/draft';
import { getNearestPlaceLabel } from '../../store/drafts/nearby';
import { useAppSelector } from '../../store/hooks';
import { selectFinds } from '../../store/selectors/finds';
import { useDraftSelector } from './editorContext';

/** Returns the name of the draft's location. Until it is looked up, the fleet's finds give a hint. */
export function useLocationName(): string {
  const finds = useAppSelector(selectFinds);
  const location = useDraftSelector(draft => draft.location);

  return useMemo(() => {
    if (location?.placeLabel) {
      return location.placeLabel;
    }
    const nearestLabel = location && getNearestPlaceLabel(finds, location);
    if (nearestLabel) {
      return `Near ${nearestLabel}`;
    }
    return isGpsFix(location) ? 'Your GPS position' : 'Pinned position';
  }, [finds, location]);
}
