import { MessageSchema } from '@landau/domain';
import { collection, orderBy, query, where } from 'firebase/firestore';

import { createCollectionQuery } from '../live-query';

/** The thread between `driverId` and the passenger of `journeyId`, oldest first. */
export function createMessagesQuery(driverId: string, journeyId: string) {
  return createCollectionQuery(`messages/${driverId}/${journeyId}`, MessageSchema, (firestore) =>
    query(
      collection(firestore, 'messages'),
      where('journey_id', '==', journeyId),
      where('driver_id', '==', driverId),
      orderBy('sent_at'),
    ),
  );
}
