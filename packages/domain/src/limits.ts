/** Input limits. Text lengths are in Unicode code points. */
export const LIMITS = {
  maxOfferedDrivers: 100,
  maxPointsPerBatch: 50,
  minPassengers: 1,
  maxPassengers: 99,
  minDurationMinutes: 5,
  maxDurationMinutes: 1440,
  maxFareMinor: 1_000_000_000,
  maxNameLength: 100,
  maxAddressLength: 300,
  maxReasonLength: 200,
  maxMessageLength: 500,
  maxNotesLength: 2000,
  maxFlightNumberLength: 20,
  maxPhoneLength: 50,
  maxEmailLength: 254,
  maxPushTokenLength: 1024,
} as const;

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
