import type { Coordinates } from '@landau/domain';

/** About 2 km, so that a single position shows its streets. */
const MIN_SPAN_DEGREES = 0.02;
const PADDING_FACTOR = 1.5;

function getAxisExtent(degrees: number[]) {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  return { center: (minimum + maximum) / 2, span: Math.max((maximum - minimum) * PADDING_FACTOR, MIN_SPAN_DEGREES) };
}

/** Returns a region that contains `positions`, which must not be empty. MapKit throws on a span beyond the globe. */
export function getMapRegion(positions: Coordinates[]) {
  const latExtent = getAxisExtent(positions.map(({ lat }) => lat));
  const lngExtent = getAxisExtent(positions.map(({ lng }) => lng));
  return {
    latitude: latExtent.center,
    longitude: lngExtent.center,
    latitudeDelta: Math.min(latExtent.span, 180),
    longitudeDelta: Math.min(lngExtent.span, 360),
  };
}
