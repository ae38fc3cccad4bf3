import * as v from 'valibot';

import type { JourneySummary } from './documents';
import { LatitudeSchema, LongitudeSchema } from './field-schemas';
import type { Endpoint } from './journey-fields';
import { normalizeTypedText } from './typed-text';

const EARTH_RADIUS_M = 6_371_000;

const CoordinatesSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });
export type Coordinates = v.InferOutput<typeof CoordinatesSchema>;

const POINT_DECIMAL_PAIR = /^([+-]?\d+(?:\.\d+)?) ?([NS])?(?: ?[,;] ?| )([+-]?\d+(?:\.\d+)?) ?([EW])?$/;
const COMMA_DECIMAL_PAIR = /^([+-]?\d+,\d+) ?([NS])?(?: ?[,;] ?| )([+-]?\d+,\d+) ?([EW])?$/;

function parseDegrees(degrees = '', hemisphere = ''): number {
  const value = Number(degrees.replace(',', '.'));
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
}

/** Parses a latitude and longitude in decimal degrees, as map apps copy them. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeTypedText(text.replace(/[()[\]°]/g, '')).toUpperCase();
  const match = POINT_DECIMAL_PAIR.exec(normalizedText) ?? COMMA_DECIMAL_PAIR.exec(normalizedText);
  // `51,47` is more likely one number with a decimal comma than a pair of whole degrees.
  if (!match || /^[+-]?\d+,\d+$/.test(normalizedText)) return null;

  const coordinates = { lat: parseDegrees(match[1], match[2]), lng: parseDegrees(match[3], match[4]) };
  return v.is(CoordinatesSchema, coordinates) ? coordinates : null;
}

export function getEndpointCoordinates(journey: JourneySummary, endpoint: Endpoint): Coordinates | null {
  const lat = journey[`${endpoint}_lat`];
  const lng = journey[`${endpoint}_lng`];
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}
