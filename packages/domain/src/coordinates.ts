import * as v from 'valibot';

import type { JourneySummary } from './documents';
import { LatitudeSchema, LongitudeSchema } from './field-schemas';
import type { Endpoint } from './journey-fields';
import { hasLink, listLinkPositions } from './map-links';
import { normalizeTypedText } from './typed-text';

const EARTH_RADIUS_M = 6_371_000;

const CoordinatesSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });
export type Coordinates = v.InferOutput<typeof CoordinatesSchema>;

/** Degrees, then optional minutes and seconds. */
const ANGLE = /^([+-]?)([\d.]+)(?: ?°|(?: ?° ?|[ :])([\d.]+)(?: ?'|(?: ?' ?|[ :])([\d.]+)(?: ?")?)?)?$/;
/** Where a latitude can end and a longitude begin. */
const PAIR_SEPARATOR = /[ ,;/]+|(?<=[NS])|(?=[EW])/g;
/** About a metre, and finer than a tenth of a second. */
const SEXAGESIMAL_DECIMALS = 5;

/** `hemispheres` has the letter of the positive hemisphere, then that of the negative one. */
function parseAngle(text: string, hemispheres: 'NS' | 'EW'): number | null {
  const hemisphere = [...hemispheres].find((letter) => text.startsWith(letter) || text.endsWith(letter)) ?? '';
  const numberText = text.replace(hemisphere, '').replace(/(\d),(?=\d)/g, '$1.');
  const [, sign, ...groups] = ANGLE.exec(numberText.trim()) ?? [];
  const numbers = groups.filter((group) => group !== undefined).map(Number);
  const [degrees, minutes = 0, seconds = 0] = numbers;
  if (degrees === undefined || numbers.some(Number.isNaN)) return null;

  let value = degrees;
  if (numbers.length > 1) {
    const isMarkedAsAngle = hemisphere !== '' || /[°:]/.test(text);
    if (!isMarkedAsAngle || !numbers.slice(0, -1).every(Number.isInteger) || minutes >= 60 || seconds > 60) return null;
    value = Number((degrees + minutes / 60 + seconds / 3600).toFixed(SEXAGESIMAL_DECIMALS));
  }
  return sign === '-' || hemisphere === hemispheres[1] ? 0 - value : value;
}

/** A comma or a space can also be inside an angle, so `text` must have exactly one reading as a pair. */
function parsePair(text: string): Coordinates | null {
  const pairText = text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/^\W*LAT(?:ITUDE)?[":= ]+(.+?)[,; ]+"?(?:LNG|LON|LONG|LONGITUDE)[":= ]+/, '$1; ')
    .replace(/^"(.*)"$/, '$1')
    .replace(/^[([ ]+|[)\]}.,; ]+$/g, '');
  // `51,47` is more likely one number with a decimal comma than a pair of whole degrees.
  if (parseAngle(pairText, 'NS') !== null) return null;

  const [reading = null, ...otherReadings] = [...pairText.matchAll(PAIR_SEPARATOR)]
    .map(({ 0: separator, index }) => ({
      lat: parseAngle(pairText.slice(0, index), 'NS'),
      lng: parseAngle(pairText.slice(index + separator.length), 'EW'),
    }))
    .filter((pair) => v.is(CoordinatesSchema, pair));
  return otherReadings.every(({ lat, lng }) => lat === reading?.lat && lng === reading.lng) ? reading : null;
}

/**
 * Parses a latitude and then a longitude: in decimal degrees, with minutes or seconds, or inside a map link. Returns
 * null for any other text.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeTypedText(text);
  const pairTexts = hasLink(normalizedText) ? listLinkPositions(normalizedText) : [normalizedText];
  return pairTexts.map(parsePair).find((coordinates) => coordinates !== null) ?? null;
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
