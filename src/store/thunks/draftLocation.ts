import type { Place } from '../../services/apiTypes';
import { getCountryCurrency } from '../../utils/currencies';
import type { Coordinates } from '../../utils/geo';
import { placesApi } from '../api/placesApi';
import { isSamePosition } from '../drafts/draft';
import { getNearestCurrency } from '../drafts/nearby';
import { selectFinds } from '../selectors/finds';
import { selectIsOffline } from '../slices/connection';
import type { AppThunk } from '../types';
import { updateDraft } from './drafts';

/** Does nothing if the chef has chosen a location by the time the fix arrives. */
export function applyGpsFix(
  draftId: string,
  position: Coordinates,
  accuracyMeters: number,
): AppThunk {
  const location = { ...position, placeLabel: null, accuracyMeters };
  return updateDraft(draftId, draft => (draft.location ? draft : { ...draft, location }));
}

/** Resolves to null offline, on failure and far from any town. */
function fetchNearestPlace({ lat, lng }: Coordinates): AppThunk<Promise<Place | null>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      return null;
    }
    const { getNearestPlace } = placesApi.endpoints;
    const { data } = await dispatch(getNearestPlace.initiate({ lat, lng }, { subscribe: false }));
    return data ?? null;
  };
}

/** Fills the missing place label and the default currency, if the draft is still at `position`. */
export function resolveDraftPlace(draftId: string, position: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const place = await dispatch(fetchNearestPlace(position));
    const currency =
      (place && getCountryCurrency(place.countryCode)) ??
      getNearestCurrency(selectFinds(getState()), position);
    dispatch(
      updateDraft(draftId, draft => {
        const { location, fields } = draft;
        if (!location || !isSamePosition(location, position)) {
          return draft;
        }
        const placeLabel = location.placeLabel ?? place?.label ?? null;
        // Reconnecting must not change the currency of an amount that the chef has entered.
        const localCurrency = (fields.priceAmount !== '' && draft.localCurrency) || currency;
        return placeLabel === location.placeLabel && localCurrency === draft.localCurrency
          ? draft
          : { ...draft, location: { ...location, placeLabel }, localCurrency };
      }),
    );
  };
}
