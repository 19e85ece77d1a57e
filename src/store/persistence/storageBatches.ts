import type { KeyValueStorage } from '../../adapters/files';

/** Stays below SQLite's limit of 999 parameters in one statement. */
const BATCH_SIZE = 900;

/** The value of a key that is about to be removed. */
export const TOMBSTONE = 'null';

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / BATCH_SIZE) }, (_, index) =>
    keys.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Resolves to the parsed values under `prefix`, each with the rest of its key. */
export async function readEntries(
  storage: KeyValueStorage,
  prefix: string,
): Promise<[string, unknown][]> {
  const entries: [string, unknown][] = [];
  for (const keys of splitIntoBatches(await listKeys(storage, prefix))) {
    for (const [key, json] of Object.entries(await storage.getMany(keys))) {
      if (json !== null && json !== TOMBSTONE) {
        entries.push([key.slice(prefix.length), JSON.parse(json)]);
      }
    }
  }
  return entries;
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}
