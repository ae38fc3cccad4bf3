import { getDistanceMeters, getEndpointCoordinates, parseCoordinates } from '@landau/domain';

import { createDetails } from './fixtures';

const HEATHROW = { lat: 51.47, lng: -0.4543 };

test.each([
  '51.4700, -0.4543',
  '(51.47,-0.4543)',
  '51.47 -0.4543',
  '[ 51.47; −0.4543 ]',
  '51.47\t-0.4543\n',
  '51.4700° N, 0.4543° W',
  '51.47n 0.4543w',
  '51,47, -0,4543',
  '\u200e51.47, -0.4543',
])('parseCoordinates reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual(HEATHROW);
});

test('parseCoordinates makes a southern latitude negative', () => {
  expect(parseCoordinates('33.8688° S, 151.2093° E')).toEqual({ lat: -33.8688, lng: 151.2093 });
});

test.each(['', 'Heathrow', '51.47', '51,47', '91, 0', '51.47, 181', '51.47, -0.45, 12', '0.4543 W, 51.47 N'])(
  'parseCoordinates returns null for %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('getEndpointCoordinates keeps a longitude of zero', () => {
  expect(getEndpointCoordinates(createDetails({ dest_lng: 0 }), 'dest')).toEqual({ lat: 51.5135, lng: 0 });
});

test('getEndpointCoordinates returns null for an endpoint with no coordinates', () => {
  expect(getEndpointCoordinates(createDetails({ pickup_lat: null, pickup_lng: null }), 'pickup')).toBeNull();
});

test.each([
  [HEATHROW, HEATHROW, 0],
  [{ lat: 51, lng: 0 }, { lat: 52, lng: 0 }, 111_195],
  [{ lat: 60, lng: 0 }, { lat: 60, lng: 1 }, 55_597],
  [{ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
])('the distance from %j to %j is %d m', (from, to, expected) => {
  expect(getDistanceMeters(from, to)).toBeCloseTo(expected, 0);
});
