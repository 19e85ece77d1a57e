import type { KeyValueStorage } from '../../adapters/files';
import { selectFleetId } from '../slices/findCache';
import type { RootState } from '../types';
import { ACCOUNT_SCOPE, type Collection, COLLECTIONS } from './collections';
import { ACCOUNT_KEY, getUserKeyPrefix, THEME_KEY } from './storageKeys';

interface StorageChanges {
  entries: Record<string, string>;
  removedKeys: string[];
  cursorEntries: Record<string, string>;
}

function getKeyPrefix(userId: string, collection: Collection, state: RootState): string {
  const scope = collection.isFleetScoped ? selectFleetId(state) : ACCOUNT_SCOPE;
  return `${getUserKeyPrefix(userId)}${collection.name}/${scope}/`;
}

function diffStates(userId: string, stored: RootState, current: RootState): StorageChanges {
  const changes: StorageChanges = { entries: {}, removedKeys: [], cursorEntries: {} };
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
    const entries = collection.isCursor ? changes.cursorEntries : changes.entries;
    for (const id of Object.keys(currentValues)) {
      if (hasNewScope || currentValues[id] !== storedValues[id]) {
        entries[currentPrefix + id] = JSON.stringify(currentValues[id]);
      }
    }
    for (const id of Object.keys(storedValues)) {
      if (hasNewScope || !(id in currentValues)) {
        changes.removedKeys.push(storedPrefix + id);
      }
    }
  }
  return changes;
}

/** The order means that an interruption can repeat work but never lose it. */
async function applyStorageChanges(
  storage: KeyValueStorage,
  changes: StorageChanges,
): Promise<void> {
  if (Object.keys(changes.entries).length > 0) {
    await storage.setMany(changes.entries);
  }
  if (changes.removedKeys.length > 0) {
    await storage.removeMany(changes.removedKeys);
  }
  if (Object.keys(changes.cursorEntries).length > 0) {
    await storage.setMany(changes.cursorEntries);
  }
}

/**
 * Returns a function that stores the values that differ from the last stored state. Writes run
 * one at a time, each takes the newest state, and a failed write is repeated by the next one.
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
    await applyStorageChanges(storage, diffStates(userId, storedState, state));
    storedState = state;
  };

  return state => {
    latestState = state;
    lastWrite = lastWrite.then(writeLatestState, writeLatestState);
    return lastWrite;
  };
}
