import { getNavigationLinks } from '@/utils/navigation-apps';

function getPickupUrls(platform, pickup_address, pickup_lat = null, pickup_lng = null) {
  const { systemLink, appLinks } = getNavigationLinks({ pickup_address, pickup_lat, pickup_lng }, 'pickup', platform);
  return [systemLink, ...appLinks].map((link) => link.url);
}

test('iOS links carry the coordinates', () => {
  expect(getPickupUrls('ios', 'Heathrow', 51.47, -0.4543)).toEqual([
    'https://maps.apple.com/?daddr=51.470000,-0.454300&dirflg=d',
    'comgooglemaps://?daddr=51.470000,-0.454300&directionsmode=driving',
    'waze://?ll=51.470000,-0.454300&navigate=yes',
  ]);
});

test('Android links carry the coordinates, and the system map an escaped label', () => {
  expect(getPickupUrls('android', 'Heathrow (T5), Hounslow', 51.47, -0.4543)).toEqual([
    'geo:0,0?q=51.470000,-0.454300(Heathrow%20%28T5%29)',
    'google.navigation:q=51.470000,-0.454300&mode=d',
    'waze://?ll=51.470000,-0.454300&navigate=yes',
  ]);
});

test.each([0, 1e-7])('the longitude %d is written as a decimal', (lng) => {
  expect(getPickupUrls('ios', 'Greenwich', 51.4779, lng)[0]).toContain('daddr=51.477900,0.000000&');
});

test.each(["Flat 2, 14 St John's Wood Rd, London", 'Café & Bar #3, Zürich'])(
  'without coordinates, every link carries the address %s intact',
  (address) => {
    const urls = [...getPickupUrls('ios', address), ...getPickupUrls('android', address)];

    const targets = urls.map((url) => decodeURIComponent(/(?:daddr|q)=([^&#]*)/.exec(url)[1]));

    expect(targets).toEqual(Array(6).fill(address));
  },
);
