import { findInvalidJourneyField, type JourneyDetails, type OperatorSettings } from '@landau/domain';

import { createFieldRefusal, createRefusal } from '../callable/refusal';
import { parsePhoneNumber } from '../journeys/phone-number';

export function parsePassengerPhone(text: string, { country }: OperatorSettings): string {
  const result = parsePhoneNumber(text, country);
  if ('phoneNumber' in result) return result.phoneNumber;

  const message =
    result.error === 'has_extension'
      ? 'The relay cannot dial an extension'
      : `Expected + and a country code, or a national number of ${country} with its trunk prefix`;
  const details = { field: 'passenger_phone', phone_error: result.error };
  throw createRefusal('invalid_request', `passenger_phone: ${message}`, details);
}

export function assertDetailsValid(
  details: JourneyDetails,
  previous: JourneyDetails | null,
  operator: OperatorSettings,
  nowMs: number,
): void {
  const field = findInvalidJourneyField(details, previous, operator, nowMs);
  if (field !== null) throw createFieldRefusal(field, `The value ${details[field]} is not allowed`);
}
