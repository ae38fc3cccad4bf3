import { MessageSchema } from '@landau/domain';

import { createCollectionQuery } from '../live-query';

/** The thread between `driverId` and the passenger of `journeyId`, oldest first. */
export function createMessagesQuery(driverId: string, journeyId: string) {
  return createCollectionQuery('messages', MessageSchema, {
    filters: [
      ['journey_id', '==', journeyId],
      ['driver_id', '==', driverId],
    ],
    order: ['sent_at', 'asc'],
  });
}
