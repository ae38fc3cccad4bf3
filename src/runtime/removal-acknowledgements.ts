import { createUnacknowledgedNoticesQuery } from '@/api-client/queries/change-notices';
import type { Unsubscribe } from '@/services/platform';

import type { UserRuntime } from './user-runtime';

type Dependencies = Pick<UserRuntime, 'userId' | 'listeners' | 'offerAnswers' | 'pendingWrites'>;

/** Accepting a journey again acknowledges its earlier removal, whose notice would say that it is no longer theirs. */
export function startRemovalAcknowledgements({
  userId,
  listeners,
  offerAnswers,
  pendingWrites,
}: Dependencies): Unsubscribe {
  return offerAnswers.onOutcome((_offerId, outcome) => {
    if (outcome.type !== 'accepted') return;
    for (const notice of listeners.getData(createUnacknowledgedNoticesQuery(userId)) ?? []) {
      const isObsolete = notice.journey_id === outcome.journeyId && notice.notice_type === 'removed';
      if (isObsolete) pendingWrites.acknowledgeNotice(notice.id);
    }
  });
}
