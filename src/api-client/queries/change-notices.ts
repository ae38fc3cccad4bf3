import { ChangeNoticeSchema } from '@landau/domain';
import { collection, doc, query, serverTimestamp, updateDoc, where, type Firestore } from 'firebase/firestore';

import { createCollectionQuery } from '../live-query';

export function createUnacknowledgedNoticesQuery(driverId: string) {
  return createCollectionQuery(`unacknowledged-notices/${driverId}`, ChangeNoticeSchema, (firestore) =>
    query(
      collection(firestore, 'changeNotices'),
      where('driver_id', '==', driverId),
      where('acknowledged_at', '==', null),
    ),
  );
}

export function writeAcknowledgement(firestore: Firestore, noticeId: string): Promise<void> {
  return updateDoc(doc(firestore, 'changeNotices', noticeId), { acknowledged_at: serverTimestamp() });
}
