import type { KeyValueStorage } from '@genba/mobile/services/storage/keyValueStorage';

/** An in-memory AsyncStorage whose reads and writes can be made to fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The keys of each `multiSet` call, in order. */
  readonly writtenKeys: string[][] = [];
  isReadFailing = false;
  isFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.isReadFailing) throw new Error('Storage read failed');
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (this.isFull) throw new Error('Storage is full');
    this.writtenKeys.push(entries.map(([key]) => key));
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}
