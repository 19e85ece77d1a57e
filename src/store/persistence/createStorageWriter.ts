import type { KeyValueStorage } from '../../adapters/files';
import { selectFleetId } from '../slices/findCache';
import type { RootState } from '../types';
import { ACCOUNT_SCOPE, type Collection, COLLECTIONS } from './collections';
import { removeKeys, TOMBSTONE } from './storageBatches';
import { ACCOUNT_KEY, getUserKeyPrefix, THEME_KEY } from './storageKeys';

export class StorageError extends Error {}

interface StorageChanges {
  entries: Record<string, string>;
  removedKeys: string[];
}

function getKeyPrefix(userId: string, collection: Collection, state: RootState): string {
  const scope = collection.isFleetScoped ? selectFleetId(state) : ACCOUNT_SCOPE;
  return `${getUserKeyPrefix(userId)}${collection.name}/${scope}/`;
}

function diffStates(userId: string, stored: RootState, current: RootState): StorageChanges {
  const changes: StorageChanges = { entries: {}, removedKeys: [] };
  if (stored.session !== current.session) {
    changes.entries[ACCOUNT_KEY] = JSON.stringify(current.session.account);
    changes.entries[THEME_KEY] = JSON.stringify(current.session.theme);
  }
  for (const collection of COLLECTIONS) {
    const storedValues: Record<string, unknown> = collection.select(stored);
    const currentValues: Record<string, unknown> = collection.select(current);
    if (storedValues === currentValues) {
      continue;
    }
    const storedPrefix = getKeyPrefix(userId, collection, stored);
    const currentPrefix = getKeyPrefix(userId, collection, current);
    const hasNewScope = storedPrefix !== currentPrefix;
    for (const id of Object.keys(currentValues)) {
      if (hasNewScope || currentValues[id] !== storedValues[id]) {
        changes.entries[currentPrefix + id] = JSON.stringify(currentValues[id]);
      }
    }
    for (const id of Object.keys(storedValues)) {
      if (hasNewScope || !(id in currentValues)) {
        changes.entries[storedPrefix + id] = TOMBSTONE;
        changes.removedKeys.push(storedPrefix + id);
      }
    }
  }
  return changes;
}

/**
 * Returns a function that stores the values that differ from the last stored state. Writes run
 * one at a time, each takes the newest state, and a failed write is repeated by the next one.
 * Removed values become tombstones in the same atomic call, so storage always holds a whole state.
 */
export function createStorageWriter(
  storage: KeyValueStorage,
  userId: string,
  restoredState: RootState,
): (state: RootState) => Promise<void> {
  let storedState = restoredState;
  let latestState = restoredState;
  let lastWrite = Promise.resolve();

  const writeLatestState = async (): Promise<void> => {
    const state = latestState;
    const { entries, removedKeys } = diffStates(userId, storedState, state);
    if (Object.keys(entries).length > 0) {
      await storage.setMany(entries);
    }
    storedState = state;
    await removeKeys(storage, removedKeys);
  };

  return state => {
    latestState = state;
    lastWrite = lastWrite.then(writeLatestState, writeLatestState);
    return lastWrite.catch((cause: unknown) => {
      throw new StorageError(`Storing the state of user ${userId} failed: ${String(cause)}`);
    });
  };
}
