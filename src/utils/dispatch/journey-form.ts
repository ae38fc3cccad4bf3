import {
  ENDPOINTS,
  formatFareInput,
  getEndpointCoordinates,
  LIMITS,
  type Endpoint,
  type Journey,
  type JourneyContact,
  type JourneyEdit,
  type JourneyFields,
  type OperatorSettings,
  type ZonedCalendar,
} from '@landau/domain';
import * as v from 'valibot';

import {
  CoordinatesInputSchema,
  createFareInputSchema,
  createIntegerInputSchema,
  createPickupTimeInputSchema,
  createTextInputSchema,
} from './field-schemas';

export type JourneyWithContact = Journey & JourneyContact;

interface FormContext {
  calendar: ZonedCalendar;
  currency: string;
  nowMs: number;
  storedPickupTimeMs?: number;
}

export function createJourneyFormSchema({ calendar, currency, nowMs, storedPickupTimeMs }: FormContext) {
  return v.pipe(
    v.object({
      pickup_time: createPickupTimeInputSchema(calendar, nowMs, storedPickupTimeMs),
      pickup_address: createTextInputSchema(LIMITS.maxAddressLength, 'dispatch.form.errors.pickupRequired'),
      pickup_coordinates: CoordinatesInputSchema,
      dest_address: createTextInputSchema(LIMITS.maxAddressLength, 'dispatch.form.errors.destinationRequired'),
      dest_coordinates: CoordinatesInputSchema,
      duration_minutes: createIntegerInputSchema(LIMITS.minDurationMinutes, LIMITS.maxDurationMinutes),
      passenger_name: createTextInputSchema(LIMITS.maxNameLength, 'dispatch.form.errors.nameRequired'),
      passenger_phone: createTextInputSchema(LIMITS.maxPhoneLength, 'dispatch.form.errors.phoneRequired'),
      passengers: createIntegerInputSchema(LIMITS.minPassengers, LIMITS.maxPassengers),
      vehicle_class: v.string(),
      fare_minor: createFareInputSchema(currency),
      notes: createTextInputSchema(LIMITS.maxNotesLength),
    }),
    v.transform(({ pickup_coordinates: pickup, dest_coordinates: destination, ...fields }): JourneyFields => ({
      ...fields,
      ...(pickup && { pickup_lat: pickup.lat, pickup_lng: pickup.lng }),
      ...(destination && { dest_lat: destination.lat, dest_lng: destination.lng }),
      currency,
    })),
  );
}

export type JourneyFormValues = v.InferInput<ReturnType<typeof createJourneyFormSchema>>;
export type JourneyFormField = keyof JourneyFormValues;

/** In display order. */
export const JOURNEY_FORM_FIELDS: JourneyFormField[] = [
  'pickup_time',
  'pickup_address',
  'pickup_coordinates',
  'dest_address',
  'dest_coordinates',
  'duration_minutes',
  'passenger_name',
  'passenger_phone',
  'passengers',
  'vehicle_class',
  'fare_minor',
  'notes',
];

export function getNewFormValues(operator: OperatorSettings, today: string): JourneyFormValues {
  return {
    pickup_time: { date: today, time: '', instantMs: null },
    pickup_address: '',
    pickup_coordinates: null,
    dest_address: '',
    dest_coordinates: null,
    duration_minutes: '60',
    passenger_name: '',
    passenger_phone: '',
    passengers: '1',
    vehicle_class: operator.vehicle_classes[0] ?? '',
    fare_minor: '',
    notes: '',
  };
}

export function getStoredFormValues(journey: JourneyWithContact, calendar: ZonedCalendar): JourneyFormValues {
  return {
    pickup_time: { ...calendar.getWallTime(journey.pickup_time), instantMs: journey.pickup_time },
    pickup_address: journey.pickup_address,
    pickup_coordinates: null,
    dest_address: journey.dest_address,
    dest_coordinates: null,
    duration_minutes: String(journey.duration_minutes),
    passenger_name: journey.passenger_name,
    passenger_phone: journey.passenger_phone,
    passengers: String(journey.passengers),
    vehicle_class: journey.vehicle_class,
    fare_minor: formatFareInput(journey.fare_minor, journey.currency),
    notes: journey.notes,
  };
}

/** Formats the coordinates that `journey` keeps if `address` is saved without any. A changed address keeps none. */
export function formatRetainedCoordinates(journey: Journey | null, endpoint: Endpoint, address: string): string {
  if (journey?.[`${endpoint}_address`] !== address.trim()) return '';
  const coordinates = getEndpointCoordinates(journey, endpoint);
  return coordinates ? `${coordinates.lat}, ${coordinates.lng}` : '';
}

/** Returns the fields of `next` that differ from any of `baselines`, which are the states the server may hold. */
export function buildJourneyEdit(baselines: JourneyFields[], next: JourneyFields): JourneyEdit {
  const isChanged = (field: keyof JourneyFields) => baselines.some((baseline) => baseline[field] !== next[field]);
  // The server clears the coordinates of a changed address, unless the same edit has them.
  const coordinateFields: string[] = ENDPOINTS.flatMap((endpoint) => {
    const pair = [`${endpoint}_lat`, `${endpoint}_lng`] as const;
    return isChanged(`${endpoint}_address`) || pair.some(isChanged) ? pair : [];
  });

  const fields = Object.keys(next) as (keyof JourneyFields)[];
  const editedFields = fields.filter((field) => isChanged(field) || coordinateFields.includes(field));
  return Object.fromEntries(editedFields.map((field) => [field, next[field]]));
}
