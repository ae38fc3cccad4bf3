import * as v from 'valibot';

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

/** Logs a document that fails `schema` and returns undefined, so that the caller can continue with the others. */
export function parseDocument<Document>(
  schema: v.GenericSchema<unknown, Document>,
  snapshot: Snapshot,
): Document | undefined {
  const result = v.safeParse(schema, decodeDocument(snapshot));
  if (result.success) return result.output;
  // The values are not logged, since they can identify a passenger.
  console.error(
    `Document ${snapshot.id} has invalid fields: ${result.issues.map((issue) => v.getDotPath(issue)).join(', ')}`,
  );
  return undefined;
}
