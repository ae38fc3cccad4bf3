import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface StoredValue<Value> {
  /** Resolves to undefined when nothing is stored. Rejects when the read fails or the value has another format. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function getUserKey(userId: string, name: string): string {
  return `landau/users/${userId}/${name}`;
}

export function getDeviceKey(name: string): string {
  return `landau/device/${name}`;
}

/** Stores one value under `key`, as the JSON object `{format_version, value}`. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): StoredValue<Value> {
  const envelopeSchema = v.object({ format_version: v.literal(FORMAT_VERSION), value: v.unknown() });
  return {
    async read() {
      const json = await storage.getItem(key);
      return json === null ? undefined : v.parse(schema, v.parse(envelopeSchema, JSON.parse(json)).value);
    },
    write: (value) => storage.setItem(key, JSON.stringify({ format_version: FORMAT_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
