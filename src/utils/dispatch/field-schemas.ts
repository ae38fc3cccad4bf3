import {
  formatFareInput,
  isPickupTimeAllowed,
  normalizeTypedText,
  parseCoordinates,
  parseFare,
  type WallTime,
  type ZonedCalendar,
} from '@landau/domain';
import * as v from 'valibot';

import { translate, type TranslationKey } from '@/locales/translate';

import { getLengthError } from '../text/error';

// Each schema turns what the owner entered into a request's value, or into the message to show beside the field.

const EXAMPLE_FARE_MINOR = 125_000;

export interface PickupTimeInput extends WallTime {
  /** The stored pickup time, or the owner's choice where clocks repeat. Null after a change of date or time. */
  instantMs: number | null;
}

type ParseResult<Value> = { value: Value } | { message: string };

function createParserSchema<Input, Output>(parseInput: (input: Input) => ParseResult<Output>) {
  return v.pipe(
    v.custom<Input>(() => true),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseInput(dataset.value);
      if ('value' in result) return result.value;
      addIssue(result);
      return NEVER;
    }),
  );
}

/** The field is required when it has a `requiredKey`. */
export function createTextInputSchema(maxLength: number, requiredKey?: TranslationKey) {
  return createParserSchema((text: string): ParseResult<string> => {
    const value = text.trim();
    const message = requiredKey && value === '' ? translate(requiredKey) : getLengthError(value, maxLength);
    return message === null ? { value } : { message };
  });
}

export function createIntegerInputSchema(minimum: number, maximum: number) {
  return createParserSchema((text: string): ParseResult<number> => {
    const digits = normalizeTypedText(text);
    const value = Number(digits);
    const isValid = /^\d+$/.test(digits) && value >= minimum && value <= maximum;
    return isValid ? { value } : { message: translate('dispatch.form.errors.integer', { minimum, maximum }) };
  });
}

export function createFareInputSchema(currency: string) {
  return createParserSchema((text: string): ParseResult<number> => {
    const result = parseFare(text, currency);
    if ('fareMinor' in result) return { value: result.fareMinor };
    const example = formatFareInput(EXAMPLE_FARE_MINOR, currency);
    return { message: translate(`dispatch.form.errors.fare.${result.error}`, { currency, example }) };
  });
}

/** Yields null for a field that was never typed in, and null degrees for one that was emptied. */
export const CoordinatesInputSchema = v.nullable(
  createParserSchema((text: string): ParseResult<{ lat: number | null; lng: number | null }> => {
    const value = text.trim() === '' ? { lat: null, lng: null } : parseCoordinates(text);
    return value ? { value } : { message: translate('dispatch.form.errors.coordinates') };
  }),
);

/** `storedTimeMs` stays valid however old it is, so an overdue journey can still be edited. */
export function createPickupTimeInputSchema(calendar: ZonedCalendar, nowMs: number, storedTimeMs?: number) {
  return createParserSchema((input: PickupTimeInput): ParseResult<number> => {
    if (input.date === '') return { message: translate('dispatch.form.errors.dateRequired') };
    if (input.time === '') return { message: translate('dispatch.form.errors.timeRequired') };

    const [value, repeatedValue] = input.instantMs === null ? calendar.findInstants(input) : [input.instantMs];
    if (value === undefined) return { message: translate('dispatch.form.errors.timeSkipped') };
    if (repeatedValue !== undefined) return { message: translate('dispatch.form.errors.occurrenceRequired') };
    if (value === storedTimeMs || isPickupTimeAllowed(value, nowMs)) return { value };
    return { message: translate(`dispatch.form.errors.${value < nowMs ? 'timeTooEarly' : 'timeTooLate'}`) };
  });
}
