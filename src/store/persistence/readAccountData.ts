import type { KeyValueStorage } from '../../adapters/files';
import type { Find, SubstituteResult } from '../../services/apiTypes';
import type { Draft } from '../drafts/draft';
import type { FeedCursor } from '../slices/findCache';
import { type FleetState, fleetSlice } from '../slices/fleet';
import type { LocalMedia } from '../slices/localMedia';
import { type Preferences, preferencesSlice } from '../slices/preferences';
import type { Operation } from '../sync/operations';
import type { RootState } from '../types';
import type { CollectionName } from './collections';
import { readEntries } from './storageBatches';
import { getUserKeyPrefix } from './storageKeys';

/** Reads the slices that the storage writer stored for `userId`. */
export async function readAccountData(
  storage: KeyValueStorage,
  userId: string,
): Promise<Partial<RootState>> {
  const entries = await readEntries(storage, getUserKeyPrefix(userId));
  // Writes are atomic, so the entries belong to one fleet and their scope needs no check.
  const getCollection = <Values>(name: CollectionName): Values =>
    // The storage writer wrote these values from the same types, in this format version.
    Object.fromEntries(
      entries
        .filter(([key]) => key.startsWith(`${name}/`))
        .map(([key, value]) => [key.slice(key.lastIndexOf('/') + 1), value]),
    ) as Values;

  const settings = getCollection<{ preferences?: Preferences; fleet?: FleetState }>('settings');
  const cursors = getCollection<{ feed?: FeedCursor; explored?: string }>('cursors');
  const operations = Object.values(getCollection<Record<string, Operation>>('outbox')).sort(
    (left, right) => left.sequence - right.sequence,
  );

  return {
    outbox: { operations, nextSequence: (operations.at(-1)?.sequence ?? 0) + 1 },
    drafts: { byId: getCollection<Record<string, Draft>>('drafts') },
    localMedia: { byId: getCollection<Record<string, LocalMedia>>('media') },
    substitutes: { byId: getCollection<Record<string, SubstituteResult>>('substitutes') },
    preferences: { ...preferencesSlice.getInitialState(), ...settings.preferences },
    fleet: settings.fleet ?? fleetSlice.getInitialState(),
    findCache: { byId: getCollection<Record<string, Find>>('finds'), cursor: cursors.feed ?? null },
    explored: {
      lastOpenedAtByFindId: getCollection<Record<string, string>>('explored'),
      syncedAt: cursors.explored ?? null,
    },
  };
}
