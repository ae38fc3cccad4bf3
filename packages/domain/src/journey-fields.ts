import * as v from 'valibot';

import {
  JOURNEY_TYPES,
  JourneyDetailsSchema,
  JourneySummarySchema,
  type JourneyDetails,
  type JourneySummary,
  type OperatorSettings,
} from './documents';
import { DAY_MS } from './durations';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  EpochMsSchema,
  LatitudeSchema,
  LongitudeSchema,
} from './field-schemas';
import { LIMITS } from './limits';
import { normalizeTypedText } from './typed-text';

const MAX_PICKUP_AGE_MS = DAY_MS;
const MAX_PICKUP_LEAD_MS = 731 * DAY_MS;

const convertEmptyToNull = (text: string) => text || null;

/** Also accepts an aircraft registration such as `G-ABCD`, and a codeshare such as `BA178/AA6143`. */
export const FlightNumberSchema = v.pipe(
  v.string(),
  v.transform((text) => normalizeTypedText(text).replaceAll(' ', '').toUpperCase()),
  v.maxLength(LIMITS.maxFlightNumberLength),
  v.regex(/^[A-Z\d/-]*$/, 'Expected letters, digits, hyphens and slashes'),
  v.transform(convertEmptyToNull),
);

export const JourneyFieldsSchema = v.strictObject({
  pickup_time: EpochMsSchema,
  duration_minutes: createIntegerSchema(LIMITS.minDurationMinutes, LIMITS.maxDurationMinutes),
  pickup_address: createRequiredTextSchema(LIMITS.maxAddressLength),
  pickup_lat: v.nullish(LatitudeSchema),
  pickup_lng: v.nullish(LongitudeSchema),
  dest_address: v.nullish(createTextSchema(LIMITS.maxAddressLength)),
  dest_lat: v.nullish(LatitudeSchema),
  dest_lng: v.nullish(LongitudeSchema),
  passenger_name: createRequiredTextSchema(LIMITS.maxNameLength),
  sign_name: v.nullish(v.pipe(createTextSchema(LIMITS.maxNameLength), v.transform(convertEmptyToNull))),
  journey_type: v.nullish(v.picklist(JOURNEY_TYPES)),
  flight_number: v.nullish(FlightNumberSchema),
  passenger_phone: createRequiredTextSchema(LIMITS.maxPhoneLength),
  passengers: createIntegerSchema(LIMITS.minPassengers, LIMITS.maxPassengers),
  vehicle_class: createRequiredTextSchema(LIMITS.maxNameLength),
  fare_minor: createIntegerSchema(0, LIMITS.maxFareMinor),
  currency: v.pipe(v.string(), v.length(3)),
  notes: v.nullish(createTextSchema(LIMITS.maxNotesLength)),
});
export type JourneyFields = v.InferOutput<typeof JourneyFieldsSchema>;

export const JourneyEditSchema = v.partial(JourneyFieldsSchema);
export type JourneyEdit = v.InferOutput<typeof JourneyEditSchema>;

export const ENDPOINTS = ['pickup', 'dest'] as const;
export type Endpoint = (typeof ENDPOINTS)[number];

export function listEndpointFields(endpoint: Endpoint) {
  return [`${endpoint}_address`, `${endpoint}_lat`, `${endpoint}_lng`] as const;
}

/** Lists the endpoints whose address or coordinates differ. */
export function listChangedEndpoints(previous: JourneyEdit, next: JourneyEdit): Endpoint[] {
  return ENDPOINTS.filter((endpoint) => listEndpointFields(endpoint).some((field) => previous[field] !== next[field]));
}

export function getJourneySummary(journey: JourneySummary): JourneySummary {
  return v.parse(JourneySummarySchema, journey);
}

/** Selects what the journey document stores, which excludes `passenger_phone`, and fills in absent optional fields. */
export function getJourneyDetails(fields: JourneyEdit): JourneyDetails {
  return v.parse(JourneyDetailsSchema, fields);
}

/** An address edited without its coordinates clears them, so that navigation never uses the previous location. */
export function applyJourneyEdit(details: JourneyDetails, edit: JourneyEdit): JourneyDetails {
  const retainedDetails = { ...details };
  for (const endpoint of ENDPOINTS) {
    const editedAddress = edit[`${endpoint}_address`];
    if (editedAddress !== undefined && editedAddress !== details[`${endpoint}_address`]) {
      retainedDetails[`${endpoint}_lat`] = null;
      retainedDetails[`${endpoint}_lng`] = null;
    }
  }
  return getJourneyDetails({ ...retainedDetails, ...edit });
}

export function isPickupTimeAllowed(pickupTimeMs: number, nowMs: number): boolean {
  return pickupTimeMs >= nowMs - MAX_PICKUP_AGE_MS && pickupTimeMs <= nowMs + MAX_PICKUP_LEAD_MS;
}

/**
 * Returns the first field of `details` that breaks a rule which the schema cannot check alone, or null.
 * A value carried over from `previous` stays valid, so an overdue journey can still be edited.
 */
export function findInvalidJourneyField(
  details: JourneyDetails,
  previous: JourneyDetails | null,
  operator: OperatorSettings,
  nowMs: number,
): keyof JourneyDetails | null {
  const isNewValue = (field: keyof JourneyDetails) => details[field] !== previous?.[field];

  if (isNewValue('pickup_time') && !isPickupTimeAllowed(details.pickup_time, nowMs)) return 'pickup_time';
  if (isNewValue('currency') && details.currency !== operator.currency) return 'currency';
  if (isNewValue('vehicle_class') && !operator.vehicle_classes.includes(details.vehicle_class)) return 'vehicle_class';
  const needsDestination = details.journey_type === 'transfer' || details.dest_lat !== null;
  if (needsDestination && details.dest_address === '') return 'dest_address';
  for (const endpoint of ENDPOINTS) {
    const [latField, lngField] = [`${endpoint}_lat`, `${endpoint}_lng`] as const;
    if (details[latField] === null && details[lngField] !== null) return latField;
    if (details[lngField] === null && details[latField] !== null) return lngField;
  }
  return null;
}
