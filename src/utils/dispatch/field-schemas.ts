import { FlightNumberSchema, formatFareInput, LIMITS, normalizeTypedText, parseFare } from '@landau/domain';
import * as v from 'valibot';

import { translate, type TranslationKey } from '@/locales/translate';

import { getLengthError } from '../text/error';
import { isDistanceUnconfirmed, type AddressInput } from './address-input';
import { parsePickupTime, type PickupTimeContext, type PickupTimeInput } from './pickup-time-input';

// Each schema turns what the owner entered into a request's value, or into the message to show beside the field.

const EXAMPLE_FARE_MINOR = 125_000;

/** A flight number followed by other text, as in `BA178 T5`. Removing the spaces would join the two. */
const FLIGHT_NUMBER_WITH_NOTE = /\w\w ?\d+[a-z]? (?:\d|\w\w)/i;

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
    return isValid ? { value } : { message: translate('journeyForm.errors.integer', { minimum, maximum }) };
  });
}

export function createFareInputSchema(currency: string) {
  return createParserSchema((text: string): ParseResult<number> => {
    const result = parseFare(text, currency);
    if ('fareMinor' in result) return { value: result.fareMinor };
    const example = formatFareInput(EXAMPLE_FARE_MINOR, currency);
    return { message: translate(`journeyForm.errors.fare.${result.error}`, { currency, example }) };
  });
}

export function createAddressInputSchema(requiredKey?: TranslationKey) {
  return v.pipe(
    createParserSchema(({ text }: AddressInput) => ({ value: text })),
    createTextInputSchema(LIMITS.maxAddressLength, requiredKey),
  );
}

export function createDistanceConfirmationSchema(distanceKm: number | null) {
  return v.pipe(
    v.nullable(v.number()),
    v.check(
      (confirmedKm) => !isDistanceUnconfirmed(distanceKm, confirmedKm),
      translate('journeyForm.errors.distanceUnconfirmed'),
    ),
  );
}

export const FlightNumberInputSchema = createParserSchema((text: string): ParseResult<string | null> => {
  const result = v.safeParse(FlightNumberSchema, text);
  const isValid = result.success && !FLIGHT_NUMBER_WITH_NOTE.test(normalizeTypedText(text));
  return isValid ? { value: result.output } : { message: translate('journeyForm.errors.flightNumber') };
});

export function createPickupTimeInputSchema(context: PickupTimeContext) {
  return createParserSchema((input: PickupTimeInput): ParseResult<number> => {
    const { timeMs, error } = parsePickupTime(input, context);
    return error ? { message: translate(`journeyForm.errors.${error}`) } : { value: timeMs };
  });
}
