import type { CollectionReference, DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from './collections';
import { getValidData } from './transactions';

/** Reads `ids` in one round trip and outside any transaction, and returns the documents that exist and are valid. */
export async function readValidDocuments<Document extends DocumentData>(
  collection: CollectionReference<Document>,
  ids: string[],
): Promise<Document[]> {
  if (ids.length === 0) return [];
  // `getAll` applies each reference's converter, which its type does not say.
  const snapshots = (await firestore.getAll(...ids.map((id) => collection.doc(id)))) as DocumentSnapshot<Document>[];
  return snapshots.flatMap((snapshot) => getValidData(snapshot) ?? []);
}
