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
  'N51.47 W0.4543',
  '51.47N0.4543W',
  '51,47,-0,4543',
  '51.47/-0.4543',
  '"51.47, -0.4543"',
  '51.47, -0.4543.',
  'Latitude: 51.47\nLongitude: -0.4543',
  '{"lat": 51.47, "lng": -0.4543}',
])('parseCoordinates reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual(HEATHROW);
});

test('parseCoordinates makes a southern latitude negative', () => {
  expect(parseCoordinates('33.8688° S, 151.2093° E')).toEqual({ lat: -33.8688, lng: 151.2093 });
});

test.each([
  `51°28'12.1"N 0°27'15.5"W`,
  '51°28′12.1″N, 000°27′15.5″W',
  '51° 28’ 12.1” N 0° 27’ 15.5” W',
  "51º28'12,1''N 0º27'15,5''W",
  `51°28'12.1", -0°27'15.5"`,
  '51 28 12.1 N 0 27 15.5 W',
  '51:28:12.1N 0:27:15.5W',
  'N 51° 28.202 W 000° 27.2585',
  'https://www.google.com/maps/place/51%C2%B028%2712.1%22N+0%C2%B027%2715.5%22W/@51.5,-0.5,17z',
])('parseCoordinates reads the minutes and seconds of %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 51.47003, lng: -0.45431 });
});

test('parseCoordinates reads minutes in one half of a pair', () => {
  expect(parseCoordinates('51.47N 0°27W')).toEqual({ lat: 51.47, lng: -0.45 });
});

test.each([
  'https://www.google.com/maps/place/Heathrow/@51.5,-0.5,14z/data=!3m1!4b1!4m6!3m5!1s0x48:0x8f!8m2!3d51.47!4d-0.4543!16z',
  'https://www.google.com/maps/place/T2/@51.5,-0.5,14z/data=!4m9!1m4!8m2!3d51.1!4d-0.1!3m3!8m2!3d51.47!4d-0.4543',
  'https://www.google.com/maps/search/51.47,+-0.4543/@51.5,-0.5,14z?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=51.47%2C-0.4543',
  'https://www.google.com/maps/dir/?api=1&origin=51.5,-0.5&destination=51.47,-0.4543',
  'maps.google.com/?ll=51.5,-0.5&q=loc:51.47,-0.4543',
  'https://maps.apple.com/place?center=51.5,-0.5&coordinate=51.47%2C-0.4543&name=Heathrow',
  'https://maps.apple.com/?address=Hounslow&sll=51.5,-0.5&ll=51.47,-0.4543&q=Terminal%202',
  'https://www.waze.com/live-map/directions?latlng=51.5%2C-0.5&from=ll.51.1%2C-0.1&to=ll.51.47%2C-0.4543',
  'https://www.openstreetmap.org/?mlon=-0.4543&mlat=51.47#map=15/51.5/-0.5',
  'https://www.openstreetmap.org/search?lat=51.47&lon=-0.4543&zoom=18#map=10/51.5/-0.5',
  'https://www.openstreetmap.org/directions?to=51.47%2C-0.4543#map=10/51.5/-0.5',
  'https://www.google.com/maps/place/51.47N+0.4543W/@51.5,-0.5,9z',
  'https://maps.google.com/?q=51.47,0.4543W&ll=51.5,-0.5',
  'https://maps.google.com/?q=N51.47+W0.4543&ll=51.5,-0.5',
  'https://maps.google.com/?q=Terminal+2@51.47,-0.4543&ll=51.5,-0.5',
  'https://maps.google.com/?daddr=Terminal+2+@51.47,-0.4543&saddr=Home@51.1,-0.1&ll=51.5,-0.5',
  'https://maps.apple.com/?saddr=51.1%2C-0.1&daddr=51.47%20-0.4543&ll=51.5,-0.5',
  'geo:51.5,-0.5?q=51.47,-0.4543(Terminal+2)',
])('the pin wins over the centre of the view in %s', (link) => {
  expect(parseCoordinates(link)).toEqual(HEATHROW);
});

test.each([
  'https://www.google.co.uk/maps/@51.47,-0.4543,15z',
  'https://www.google.com/maps/place/10+Bath+Rd/@51.47,-0.4543,15z/data=%E2%8',
  'https://ul.waze.com/ul?ll=51.47%2C-0.4543&navigate=yes',
  'https://www.waze.com/live-map/directions?latlng=51.47%2C-0.4543',
  'waze://?ll=51.47,-0.4543',
  'https://www.openstreetmap.org/way/123#map=15/51.4700/-0.4543&layers=N',
  'GEO:51.47,-0.4543,25;u=35',
  'Terminal 2\nhttps://maps.apple.com/?ll=51.47,-0.4543\nSent from my phone',
  'I am here: https://maps.google.com/?q=51.47,-0.4543. See you at 10',
  '<https://maps.google.com/?q=51.47,-0.4543>',
])('parseCoordinates reads the only position in %j', (link) => {
  expect(parseCoordinates(link)).toEqual(HEATHROW);
});

test.each([
  'geo:51.4779,-5.0E-4',
  'https://maps.google.com/?q=51.4779,-5.0E-4',
  'https://www.google.com/maps/place/Observatory/data=!8m2!3d51.4779!4d-5.0E-4!16z',
  'https://www.openstreetmap.org/?mlat=51.4779&mlon=-5e-04',
])('parseCoordinates reads the exponent of a longitude near the prime meridian in %s', (link) => {
  expect(parseCoordinates(link)).toEqual({ lat: 51.4779, lng: -0.0005 });
});

test.each([
  '',
  'Heathrow',
  '51.47',
  '51,47',
  '51,47,0',
  '51° 28.2',
  '91, 0',
  '51.47, 181',
  '51.47, -0.45, 12',
  '51.47 12 30',
  '0.4543 W, 51.47 N',
  'lng: -0.4543, lat: 51.47',
  "51°61'N 0°27'W",
  "51.5°28'N 0°27'W",
  'https://maps.app.goo.gl/AbC123xyz',
  'https://maps.apple/p/AbC123',
  'https://waze.com/ul/hgcpsv3ztc',
  'https://osm.org/go/euut_V0a',
  'https://maps.apple.com/?q=Heathrow&sll=51.5,-0.5',
  'https://www.google.com/maps/dir/Heathrow/Gatwick/@51.3,-0.3,10z',
  'https://www.openstreetmap.org/directions?route=51.47%2C-0.45%3B51.16%2C-0.17#map=10/51.3/-0.3',
  'https://maps.google.com/maps?saddr=Heathrow&daddr=Gatwick&ll=51.3,-0.3',
  'https://www.waze.com/live-map/directions?latlng=51.3%2C-0.3&to=place.w.123',
  'https://www.google.com/maps/search/hotels/@51.3,-0.3,11z',
  'https://maps.apple.com/search?query=Savoy&center=51.3,-0.3&span=1,1',
  'https://maps.google.com/?q=50+N+100+W,+Provo',
  'geo:0,0?q=10+Downing+Street',
])('parseCoordinates returns null for %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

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
