import { collection, getDocsFromServer, query, where, type Firestore } from 'firebase/firestore';

import { withTimeout } from './with-timeout';

/**
 * Makes a round trip on the stream that the listeners share, because a hanging stream reports nothing.
 * The query matches no document and has no listener, so only the server can answer it.
 */
export async function pingFirestore(firestore: Firestore, userId: string, timeoutMs: number): Promise<void> {
  const emptyQuery = query(collection(firestore, 'offers'), where('driver_id', '==', userId), where('state', '==', ''));
  await withTimeout('pingFirestore', getDocsFromServer(emptyQuery), timeoutMs);
}
