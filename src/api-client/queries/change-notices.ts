import { ChangeNoticeSchema, getMinNoticePickupTime } from '@landau/domain';

import { createCollectionQuery } from '../live-query';

/** Some notices are never acknowledged, so this omits those of journeys that ended over a day before `nowMs`. */
export function createUnacknowledgedNoticesQuery(driverId: string, nowMs: number) {
  return createCollectionQuery('changeNotices', ChangeNoticeSchema, {
    filters: [
      ['driver_id', '==', driverId],
      ['acknowledged_at', '==', null],
      ['journey_summary.pickup_time', '>=', new Date(getMinNoticePickupTime(nowMs))],
    ],
  });
}
