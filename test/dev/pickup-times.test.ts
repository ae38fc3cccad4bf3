import { createPickupTimes } from '../../dev/seed/pickup-times';

test('a time from now is rounded up to five minutes', () => {
  const { getTimeFromNow } = createPickupTimes(Date.parse('2027-07-01T09:41:30Z'));

  expect(getTimeFromNow(55)).toBe(Date.parse('2027-07-01T10:40Z'));
});

test.each([
  ['2027-07-01T09:41+01:00', '2027-07-02T06:00+01:00'],
  ['2027-07-01T00:10+01:00', '2027-07-02T06:00+01:00'],
  ['2027-07-01T23:30+01:00', '2027-07-02T08:30+01:00'],
  ['2027-03-27T12:00+00:00', '2027-03-28T06:00+01:00'],
])("seeded at %s, tomorrow's journeys start at %s", (now, expected) => {
  expect(createPickupTimes(Date.parse(now)).getTimeTomorrow(0)).toBe(Date.parse(expected));
});
