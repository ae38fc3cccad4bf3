import { getDistanceMeters, getEndpointCoordinates } from './coordinates';
import type { JourneySummary } from './documents';

/** Long drives are mostly on motorways, where the square root would underestimate them. */
const MOTORWAY_MINUTES_PER_KM = 0.9;
const ROUNDING_MINUTES = 5;
const ROAD_TO_STRAIGHT_LINE_RATIO = 1.3;

const SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u206f]+/g;
/** A space, unless it is between a whole number and a digit. The first group is then that number and the space. */
const REMOVABLE_SPACES = /(\b\d+ (?=\d))| /g;

/** Removes letter case, spacing and punctuation. Numbers stay apart, since `1-2 High St` is not `12 High St`. */
export function normalizeAddress(address: string): string {
  return address.normalize('NFC').toLowerCase().replace(SEPARATORS, ' ').replace(REMOVABLE_SPACES, '$1');
}

/** The straight line from the destination of `from` to the pickup of `to`, or null without both positions. */
function getStraightLineKm(from: JourneySummary, to: JourneySummary): number | null {
  const origin = getEndpointCoordinates(from, 'dest');
  const destination = getEndpointCoordinates(to, 'pickup');
  return origin && destination && getDistanceMeters(origin, destination) / 1000;
}

export function estimateDriveMinutes(straightLineKm: number, minutesPer10Km: number): number {
  const minutes = Math.max(minutesPer10Km * Math.sqrt(straightLineKm / 10), MOTORWAY_MINUTES_PER_KM * straightLineKm);
  return Math.round(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}

/** Estimates the drive from the destination of `from` to the pickup of `to`. Returns null when it is not known. */
export function getDriveMinutes(from: JourneySummary, to: JourneySummary, minutesPer10Km: number): number | null {
  const origin = normalizeAddress(from.dest_address);
  if (origin !== '' && origin === normalizeAddress(to.pickup_address)) return 0;
  const distanceKm = getStraightLineKm(from, to);
  return distanceKm === null ? null : estimateDriveMinutes(distanceKm, minutesPer10Km);
}

/** Estimates the length of `journey` by road. Returns null without both positions. */
export function estimateRoadKm(journey: JourneySummary): number | null {
  const distanceKm = getStraightLineKm(journey, journey);
  return distanceKm === null ? null : ROAD_TO_STRAIGHT_LINE_RATIO * distanceKm;
}
