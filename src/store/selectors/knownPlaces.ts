import { createSelector } from '@reduxjs/toolkit';
import type { Find } from '../../services/apiTypes';
import type { Coordinates } from '../../utils/geo';
import { containsAllWords, normalizeText, parseSearchWords } from '../../utils/search';
import { selectFinds } from './finds';

/** A port or a supplier at which the fleet has logged finds, at the newest one's position. */
export interface KnownPlace extends Coordinates {
  name: string;
  placeLabel: string | null;
  findCount: number;
  searchText: string;
}

function groupFinds(finds: Find[], getName: (find: Find) => string | null): KnownPlace[] {
  const groupsByKey = new Map<string, { name: string; newestFind: Find; findCount: number }>();
  for (const find of finds) {
    const name = getName(find);
    if (!name) {
      continue;
    }
    const key = `${name}\n${find.placeLabel ?? ''}`.toLowerCase();
    const group = groupsByKey.get(key) ?? { name, newestFind: find, findCount: 0 };
    group.findCount += 1;
    if (find.createdAt > group.newestFind.createdAt) {
      group.newestFind = find;
    }
    groupsByKey.set(key, group);
  }
  return Array.from(groupsByKey, ([key, { name, newestFind, findCount }]) => ({
    name,
    placeLabel: newestFind.placeLabel,
    lat: newestFind.lat,
    lng: newestFind.lng,
    findCount,
    searchText: normalizeText(key),
  })).sort((left, right) => right.findCount - left.findCount);
}

/** Ordered by number of finds. */
export const selectKnownPorts = createSelector([selectFinds], finds =>
  groupFinds(finds, find => find.placeLabel),
);

/** Ordered by number of finds. One name in two ports is two suppliers. */
export const selectKnownSuppliers = createSelector([selectFinds], finds =>
  groupFinds(finds, find => find.supplierName),
);

export function searchKnownPlaces(places: KnownPlace[], query: string): KnownPlace[] {
  const words = parseSearchWords(query.replaceAll(',', ' '));
  return places.filter(place => containsAllWords(place.searchText, words));
}
