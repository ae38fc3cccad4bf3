import {
  applyJourneyEdit,
  formatFareInput,
  JOURNEY_TYPES,
  LIMITS,
  listChangedEndpoints,
  listEndpointFields,
  type Journey,
  type JourneyContact,
  type JourneyEdit,
  type JourneyFields,
  type OperatorSettings,
  type ZonedCalendar,
} from '@landau/domain';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import {
  createAddressInput,
  getInputCoordinates,
  getInputDistanceKm,
  getStoredAddressInput,
  type AddressInput,
} from './address-input';
import {
  createAddressInputSchema,
  createDistanceConfirmationSchema,
  createFareInputSchema,
  createIntegerInputSchema,
  createPickupTimeInputSchema,
  createTextInputSchema,
  FlightNumberInputSchema,
} from './field-schemas';
import type { PickupTimeContext } from './pickup-time-input';

export type JourneyWithContact = Journey & JourneyContact;

/** The values on which the rules of other fields depend. */
interface RouteValues {
  journey_type: Journey['journey_type'];
  pickup_address: AddressInput;
  dest_address: AddressInput;
}

export function createJourneyFormSchema(context: PickupTimeContext & { currency: string }, route: RouteValues) {
  const { currency } = context;
  const [pickup, destination] = [getInputCoordinates(route.pickup_address), getInputCoordinates(route.dest_address)];
  const needsDestination = route.journey_type === 'transfer' || destination !== null;

  return v.pipe(
    v.object({
      journey_type: v.picklist(JOURNEY_TYPES),
      pickup_time: createPickupTimeInputSchema(context),
      pickup_address: createAddressInputSchema('journeyForm.errors.pickupRequired'),
      dest_address: createAddressInputSchema(needsDestination ? 'journeyForm.errors.destinationRequired' : undefined),
      confirmed_distance_km: createDistanceConfirmationSchema(
        getInputDistanceKm(route.pickup_address, route.dest_address),
      ),
      duration_minutes: createIntegerInputSchema(LIMITS.minDurationMinutes, LIMITS.maxDurationMinutes),
      flight_number: FlightNumberInputSchema,
      passenger_name: createTextInputSchema(LIMITS.maxNameLength, 'journeyForm.errors.nameRequired'),
      sign_name: createTextInputSchema(LIMITS.maxNameLength),
      passenger_phone: createTextInputSchema(LIMITS.maxPhoneLength, 'journeyForm.errors.phoneRequired'),
      passengers: createIntegerInputSchema(LIMITS.minPassengers, LIMITS.maxPassengers),
      vehicle_class: v.string(),
      fare_minor: createFareInputSchema(currency),
      notes: createTextInputSchema(LIMITS.maxNotesLength),
    }),
    v.transform(({ confirmed_distance_km, ...fields }): JourneyFields => ({
      ...fields,
      pickup_lat: pickup?.lat ?? null,
      pickup_lng: pickup?.lng ?? null,
      dest_lat: destination?.lat ?? null,
      dest_lng: destination?.lng ?? null,
      sign_name: fields.sign_name || null,
      currency,
    })),
  );
}

export type JourneyFormValues = v.InferInput<ReturnType<typeof createJourneyFormSchema>>;
export type JourneyFormField = keyof JourneyFormValues;
export type JourneyFormControl = Control<JourneyFormValues, unknown, JourneyFields>;

/** In display order. */
export const JOURNEY_FORM_FIELDS: JourneyFormField[] = [
  'journey_type',
  'pickup_time',
  'pickup_address',
  'dest_address',
  'confirmed_distance_km',
  'duration_minutes',
  'flight_number',
  'passenger_name',
  'sign_name',
  'passenger_phone',
  'passengers',
  'vehicle_class',
  'fare_minor',
  'notes',
];

export function getNewFormValues(operator: OperatorSettings, today: string): JourneyFormValues {
  return {
    journey_type: 'transfer',
    pickup_time: { date: today, time: '', instantMs: null },
    pickup_address: createAddressInput('', null),
    dest_address: createAddressInput('', null),
    confirmed_distance_km: null,
    duration_minutes: '',
    flight_number: '',
    passenger_name: '',
    sign_name: '',
    passenger_phone: '',
    passengers: '1',
    vehicle_class: operator.vehicle_classes[0] ?? '',
    fare_minor: '',
    notes: '',
  };
}

export function getStoredFormValues(journey: JourneyWithContact, calendar: ZonedCalendar): JourneyFormValues {
  const [pickup, destination] = [getStoredAddressInput(journey, 'pickup'), getStoredAddressInput(journey, 'dest')];
  return {
    journey_type: journey.journey_type,
    pickup_time: { ...calendar.getWallTime(journey.pickup_time), instantMs: journey.pickup_time },
    pickup_address: pickup,
    dest_address: destination,
    confirmed_distance_km: getInputDistanceKm(pickup, destination),
    duration_minutes: String(journey.duration_minutes),
    flight_number: journey.flight_number ?? '',
    passenger_name: journey.passenger_name,
    sign_name: journey.sign_name ?? '',
    passenger_phone: journey.passenger_phone,
    passengers: String(journey.passengers),
    vehicle_class: journey.vehicle_class,
    fare_minor: formatFareInput(journey.fare_minor, journey.currency),
    notes: journey.notes,
  };
}

/** Returns the fields of `next` that differ from any of `baselines`, which are the states the server may hold. */
export function buildJourneyEdit(baselines: JourneyFields[], next: JourneyFields): JourneyEdit {
  const fields = Object.keys(next) as (keyof JourneyFields)[];
  const editedFields = baselines.flatMap((baseline) => [
    ...fields.filter((field) => baseline[field] !== next[field]),
    // An address and its coordinates are sent together, so that a concurrent edit cannot separate them.
    ...listChangedEndpoints(baseline, next).flatMap(listEndpointFields),
  ]);
  return Object.fromEntries(editedFields.map((field) => [field, next[field]]));
}

/** Returns `current` as it is after a form that opened on `original` has saved `fields`. */
export function applyFormFields(current: Journey, original: JourneyWithContact, fields: JourneyFields): Journey {
  return { ...current, ...applyJourneyEdit(current, buildJourneyEdit([original], fields)) };
}
