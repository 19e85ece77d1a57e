import type { KeyValueStorage } from '../../adapters/files';
import type { Find, SubstituteResult } from '../../services/apiTypes';
import type { Draft } from '../drafts/draft';
import type { FeedCursor } from '../slices/findCache';
import { type FleetState, fleetSlice } from '../slices/fleet';
import type { LocalMedia } from '../slices/localMedia';
import { type Preferences, preferencesSlice } from '../slices/preferences';
import type { Operation } from '../sync/operations';
import type { RootState } from '../types';
import { ACCOUNT_SCOPE, type CollectionName } from './collections';
import { getUserKeyPrefix } from './storageKeys';

/** Stays below SQLite's limit of 999 parameters in one statement. */
const READ_BATCH_SIZE = 900;

export async function listUserKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const prefix = getUserKeyPrefix(userId);
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function readValuesById<Values>(
  storage: KeyValueStorage,
  userKeys: string[],
  prefix: string,
): Promise<Values> {
  const keys = userKeys.filter(key => key.startsWith(prefix));
  const valuesById: Record<string, unknown> = {};
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const entries = await storage.getMany(keys.slice(start, start + READ_BATCH_SIZE));
    for (const [key, json] of Object.entries(entries)) {
      valuesById[key.slice(prefix.length)] = JSON.parse(json ?? 'null');
    }
  }
  // The storage writer wrote these values from the same types, in this format version.
  return valuesById as Values;
}

/** Reads the slices that the storage writer stored for `userId`. */
export async function readAccountData(
  storage: KeyValueStorage,
  userId: string,
): Promise<Partial<RootState>> {
  const userKeys = await listUserKeys(storage, userId);
  const userPrefix = getUserKeyPrefix(userId);
  const cursorPrefix = `${userPrefix}cursors/`;
  const fleetId = userKeys
    .find(key => key.startsWith(cursorPrefix))
    ?.slice(cursorPrefix.length)
    .split('/')[0];
  const readCollection = <Values>(
    name: CollectionName,
    scope: string | undefined,
  ): Promise<Values> => readValuesById<Values>(storage, userKeys, `${userPrefix}${name}/${scope}/`);

  const [outbox, drafts, media, substitutes, settings, finds, explored, cursors] =
    await Promise.all([
      readCollection<Record<string, Operation>>('outbox', ACCOUNT_SCOPE),
      readCollection<Record<string, Draft>>('drafts', ACCOUNT_SCOPE),
      readCollection<Record<string, LocalMedia>>('media', ACCOUNT_SCOPE),
      readCollection<Record<string, SubstituteResult>>('substitutes', ACCOUNT_SCOPE),
      readCollection<{ preferences?: Preferences; fleet?: FleetState }>('settings', ACCOUNT_SCOPE),
      readCollection<Record<string, Find>>('finds', fleetId),
      readCollection<Record<string, string>>('explored', fleetId),
      readCollection<{ feed?: FeedCursor; explored?: string | null }>('cursors', fleetId),
    ]);
  const operations = Object.values(outbox).sort((left, right) => left.sequence - right.sequence);

  return {
    outbox: { operations, nextSequence: (operations.at(-1)?.sequence ?? 0) + 1 },
    drafts: { byId: drafts },
    localMedia: { byId: media },
    substitutes: { byId: substitutes },
    preferences: { ...preferencesSlice.getInitialState(), ...settings.preferences },
    fleet: settings.fleet ?? fleetSlice.getInitialState(),
    findCache: { byId: finds, cursor: cursors.feed ?? null },
    explored: { lastOpenedAtByFindId: explored, syncedAt: cursors.explored ?? null },
  };
}
