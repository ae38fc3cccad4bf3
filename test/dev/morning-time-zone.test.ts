import { createZonedCalendar } from '@landau/domain';

import { getMorningTimeZone } from '../../dev/screenshots/morning-time-zone';

test.each([0, 8, 9, 10, 21, 22, 23])('at %i:41 UTC, the time in the zone is 09:41', (utcHour) => {
  const nowMs = Date.UTC(2027, 6, 1, utcHour, 41);

  expect(createZonedCalendar(getMorningTimeZone(nowMs)).getWallTime(nowMs).time).toBe('09:41');
});
