import { getJourneySummary, type ChangeNotice, type Journey } from '@landau/domain';

import type { CallContext } from '../callable/handler';
import { collections } from '../database/collections';
import { setDocument } from '../database/transactions';
import { enqueueDriverPush } from '../notifications/push-outbox';

/** Writes a change notice and its push for the driver of `journey`, if it has one. */
export function notifyDriver(
  context: CallContext,
  noticeType: ChangeNotice['notice_type'],
  journey: Journey,
  { changes = [], cause = null }: Partial<Pick<ChangeNotice, 'changes' | 'cause'>> = {},
): void {
  if (journey.driver_id === null) return;
  // An owner who changes a journey that they drive has nothing to acknowledge.
  const isOwnChange = journey.driver_id === context.callerId;

  setDocument(context, collections.changeNotices.doc(), {
    journey_id: journey.id,
    driver_id: journey.driver_id,
    notice_type: noticeType,
    cause,
    changes,
    journey_summary: getJourneySummary(journey),
    created_at: context.nowMs,
    acknowledged_at: isOwnChange ? context.nowMs : null,
  });
  if (!isOwnChange) enqueueDriverPush(context, cause ?? noticeType, journey, journey.driver_id);
}
