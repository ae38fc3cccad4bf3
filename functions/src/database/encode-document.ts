import { Timestamp, type DocumentData } from 'firebase-admin/firestore';

function isTimeField(field: string): boolean {
  return field === 'pickup_time' || field === 'at' || field.endsWith('_at');
}

function encodeValue(field: string, value: unknown): unknown {
  if (typeof value === 'number' && isTimeField(field)) return Timestamp.fromMillis(value);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((element) => encodeValue(field, element));

  // The `old_value` and `new_value` of a FieldChange have the type of the field that it names.
  const changedField = 'field' in value ? String(value.field) : null;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, encodeValue(changedField ?? key, child)]),
  );
}

/** The inverse of `decodeDocument`: omits `id`, and stores `pickup_time`, `at` and every `*_at` field as a Timestamp. */
export function encodeDocument(document: object): DocumentData {
  const entries = Object.entries(document).filter(([field]) => field !== 'id');
  return Object.fromEntries(entries.map(([field, value]) => [field, encodeValue(field, value)]));
}
