import { type GenericSchema, safeParse } from 'valibot';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type StoredEntry = [key: string, value: unknown];

/** Stored text that is not JSON of the expected shape. The message names the key, never the value. */
export class CorruptValueError extends Error {
  constructor(readonly key: string) {
    super(`Stored value is corrupt: key=${key}`);
    this.name = 'CorruptValueError';
  }
}

/** Values read from storage in one call, and validated one by one on access. */
export class StoredValues {
  /** One error for each key whose value `parseValue` has refused. */
  readonly errors: CorruptValueError[] = [];

  constructor(private readonly textsByKey: ReadonlyMap<string, string | null>) {}

  listKeys(prefix: string): string[] {
    return [...this.textsByKey.keys()].filter((key) => key.startsWith(prefix));
  }

  /** Returns undefined for an absent or corrupt value. */
  parseValue<Value>(key: string, schema: GenericSchema<unknown, Value>): Value | undefined {
    const text = this.textsByKey.get(key);
    if (text === undefined || text === null) return undefined;
    const result = safeParse(schema, parseJson(text), { abortEarly: true });
    if (result.success) return result.output;
    this.errors.push(new CorruptValueError(key));
    return undefined;
  }

  parseValues<Value>(prefix: string, schema: GenericSchema<unknown, Value>): Value[] {
    return this.listKeys(prefix)
      .map((key) => this.parseValue(key, schema))
      .filter((value) => value !== undefined);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function findKeys(storage: KeyValueStorage, prefixes: string[]): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** Reads every key that starts with one of `prefixes`. Rejects when the storage cannot be read. */
export async function readValues(storage: KeyValueStorage, prefixes: string[]): Promise<StoredValues> {
  const keys = await findKeys(storage, prefixes);
  return new StoredValues(new Map(keys.length > 0 ? await storage.multiGet(keys) : []));
}

export async function writeValues(storage: KeyValueStorage, entries: StoredEntry[]): Promise<void> {
  if (entries.length > 0) await storage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function removeByPrefix(storage: KeyValueStorage, prefixes: string[]): Promise<void> {
  await removeKeys(storage, await findKeys(storage, prefixes));
}
