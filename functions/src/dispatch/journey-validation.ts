import { findInvalidJourneyField, type JourneyDetails, type OperatorSettings } from '@landau/domain';

import { createFieldRefusal } from '../callable/refusal';
import { normalizePhoneNumber } from '../journeys/phone-number';

export function parsePassengerPhone(text: string, { country }: OperatorSettings): string {
  const phoneNumber = normalizePhoneNumber(text, country);
  if (phoneNumber !== null) return phoneNumber;
  throw createFieldRefusal('passenger_phone', `Expected an international number, or a national number of ${country}`);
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
