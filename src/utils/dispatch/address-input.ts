import {
  getDistanceMeters,
  getEndpointCoordinates,
  normalizeAddress,
  type Coordinates,
  type Endpoint,
  type JourneySummary,
} from '@landau/domain';

/** Two ends further apart than this usually have a swapped latitude and longitude. */
const MAX_PLAUSIBLE_DISTANCE_KM = 1000;

/** One end of a journey, as the form holds it. */
export interface AddressInput {
  text: string;
  /** `address` is the text for which the position was set. While it is empty, the position applies to any text. */
  position: { coordinates: Coordinates; address: string } | null;
}

export function createAddressInput(text: string, coordinates: Coordinates | null): AddressInput {
  return { text, position: coordinates && { coordinates, address: text.trim() } };
}

export function getStoredAddressInput(journey: JourneySummary, endpoint: Endpoint): AddressInput {
  return createAddressInput(journey[`${endpoint}_address`], getEndpointCoordinates(journey, endpoint));
}

/** A changed address has no coordinates, so that a driver never navigates to the previous one. */
export function getInputCoordinates({ text, position }: AddressInput): Coordinates | null {
  if (!position) return null;
  const isApplicable = position.address === '' || normalizeAddress(position.address) === normalizeAddress(text);
  return isApplicable ? position.coordinates : null;
}

/** Returns the straight-line distance, or null without both positions. */
export function getInputDistanceKm(pickup: AddressInput, destination: AddressInput): number | null {
  const [from, to] = [getInputCoordinates(pickup), getInputCoordinates(destination)];
  return from && to && getDistanceMeters(from, to) / 1000;
}

export function isDistanceUnconfirmed(distanceKm: number | null, confirmedDistanceKm: number | null): boolean {
  return distanceKm !== null && distanceKm > MAX_PLAUSIBLE_DISTANCE_KM && distanceKm !== confirmedDistanceKm;
}
