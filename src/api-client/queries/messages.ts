import { MessageSchema } from '@landau/domain';

import { createCollectionQuery } from '../live-query';

/** The thread between the passenger of `journeyId` and each driver that it has had, oldest first. */
export function createMessagesQuery(journeyId: string) {
  return createCollectionQuery('messages', MessageSchema, {
    filters: [['journey_id', '==', journeyId]],
    order: ['sent_at', 'asc'],
  });
}
