import type { KeyValueStorage } from '../src/adapters/files';

/** Android cannot read a row that is larger than its cursor window. */
const MAX_VALUE_BYTE_SIZE = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  getAllKeys = async (): Promise<string[]> => [...this.values.keys()];

  getMany = async (keys: string[]): Promise<Record<string, string | null>> =>
    Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));

  setMany = async (entries: Record<string, string>): Promise<void> => {
    if (this.isFull) {
      throw new Error('The database or disk is full.');
    }
    if (Object.values(entries).some(value => Buffer.byteLength(value) > MAX_VALUE_BYTE_SIZE)) {
      throw new Error(`A value exceeds ${MAX_VALUE_BYTE_SIZE} bytes.`);
    }
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  };

  removeMany = async (keys: string[]): Promise<void> => {
    keys.forEach(key => this.values.delete(key));
  };
}
