import * as v from 'valibot';

import { countCharacters, LIMITS } from './limits';
import { normalizeTypedText } from './typed-text';

/** The last instant that a Firestore Timestamp can hold: 9999-12-31T23:59:59.999Z. */
const MAX_EPOCH_MS = 253_402_300_799_999;

/** Firestore reserves document ids of the form `__name__`. */
export const IdSchema = v.pipe(v.string(), v.regex(/^(?!__.*__$)[\w-]{1,128}$/));

export const EpochMsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_EPOCH_MS), v.transform(Math.floor));

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));

export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const EmailSchema = v.pipe(
  v.string(),
  v.transform(normalizeTypedText),
  v.toLowerCase(),
  v.maxLength(LIMITS.maxEmailLength),
  v.rfcEmail(),
  v.regex(/@.+\./, 'Expected a domain with a top-level label'),
);

export function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => countCharacters(text) <= maxLength, `Expected at most ${maxLength} characters`),
  );
}

export function createRequiredTextSchema(maxLength: number) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty());
}
