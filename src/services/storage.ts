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
  /** Resolves to undefined when nothing is stored, or when the value is corrupt. Rejects when the read fails. */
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
  const envelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ format_version: v.literal(FORMAT_VERSION), value: schema }),
  );
  return {
    async read() {
      const json = await storage.getItem(key);
      if (json === null) return undefined;
      const result = v.safeParse(envelopeSchema, json);
      if (result.success) return result.output.value;
      // Reading it again cannot succeed, so it must not block the next write.
      console.error(`Stored value ${key} is corrupt: ${v.summarize(result.issues)}`);
      return undefined;
    },
    write: (value) => storage.setItem(key, JSON.stringify({ format_version: FORMAT_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
