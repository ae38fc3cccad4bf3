/** The part of a document snapshot that the client SDK and the Admin SDK share. */
interface Snapshot {
  id: string;
  data(): object | undefined;
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(decodeValue);
  if ('toMillis' in value && typeof value.toMillis === 'function') return Math.floor(value.toMillis());
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, decodeValue(child)]));
}

/** Returns the fields of `snapshot` with its `id`, and with each Timestamp as epoch milliseconds. */
export function decodeDocument(snapshot: Snapshot): unknown {
  return decodeValue({ ...snapshot.data(), id: snapshot.id });
}
