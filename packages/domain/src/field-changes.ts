import * as v from 'valibot';

import {
  JourneyDetailsSchema,
  JourneySummarySchema,
  type FieldChange,
  type JourneyDetails,
  type JourneySummary,
} from './documents';

const DETAIL_FIELDS = v.keyof(JourneyDetailsSchema).options;
/** What a driver agrees to by accepting an offer. */
const TERM_FIELDS = v.keyof(JourneySummarySchema).options.filter((field) => !/_(lat|lng)$/.test(field));

export function isDetailField(field: string): field is keyof JourneyDetails {
  return Object.hasOwn(JourneyDetailsSchema.entries, field);
}

function listChanges<Field extends keyof JourneyDetails>(
  fields: Field[],
  previous: Pick<JourneyDetails, Field>,
  next: Pick<JourneyDetails, Field>,
): FieldChange[] {
  return fields
    .filter((field) => previous[field] !== next[field])
    .map((field) => ({ field, old_value: previous[field], new_value: next[field] }));
}

export function listFieldChanges(previous: JourneyDetails, next: JourneyDetails): FieldChange[] {
  return listChanges(DETAIL_FIELDS, previous, next);
}

export function listTermChanges(previous: JourneySummary, next: JourneySummary): FieldChange[] {
  return listChanges(TERM_FIELDS, previous, next);
}

/** Reduces successive changes to one per field. A field that was changed back stays, with equal values. */
export function mergeFieldChanges(changes: FieldChange[]): FieldChange[] {
  const changesByField = new Map<string, FieldChange>();
  for (const change of changes) {
    changesByField.set(change.field, { ...(changesByField.get(change.field) ?? change), new_value: change.new_value });
  }
  return [...changesByField.values()];
}
