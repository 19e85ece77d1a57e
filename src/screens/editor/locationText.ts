import { type Draft, isGpsFix, isSamePosition } from '../../store/drafts/draft';
import { formatDistance } from '../../utils/geo';
import type { GpsStatus } from './useGps';

/** Beyond this, a fix may be on the wrong street. */
const MAX_PRECISE_ACCURACY_METERS = 100;

const CHOOSE_HINT = 'Use the map or search.';

export const MISSING_LOCATION_TEXT: Record<GpsStatus, { title: string; detail: string }> = {
  idle: { title: 'No location yet', detail: CHOOSE_HINT },
  located: { title: 'No location yet', detail: CHOOSE_HINT },
  locating: { title: 'Finding your position…', detail: 'Carry on meanwhile.' },
  permission_denied: { title: 'Location access is off', detail: CHOOSE_HINT },
  timeout: { title: 'No GPS fix', detail: CHOOSE_HINT },
  unavailable: { title: 'No GPS fix', detail: CHOOSE_HINT },
};

export function describeLocationSource({ location, original }: Draft): string {
  if (isSamePosition(location, original)) {
    return 'Where it was logged';
  }
  const accuracyMeters = location?.accuracyMeters ?? null;
  if (accuracyMeters === null) {
    return 'Pinned on the map';
  }
  return accuracyMeters > MAX_PRECISE_ACCURACY_METERS
    ? `Rough GPS fix · within ${formatDistance(accuracyMeters)}`
    : `From GPS · within ${Math.ceil(accuracyMeters)} m`;
}

/** Returns whether a gallery item is about to be pinned at the chef's present position. */
export function isGalleryItemAtGpsFix(draft: Draft, gpsStatus: GpsStatus): boolean {
  const hasGalleryItem = draft.media.some(({ id }) => draft.galleryMediaIds.includes(id));
  return gpsStatus === 'located' && isGpsFix(draft.location) && hasGalleryItem;
}
