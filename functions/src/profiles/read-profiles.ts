import type { Profile } from '@landau/domain';

import { collections, firestore } from '../database/collections';
import { getValidData, listValidDocuments } from '../database/transactions';

/** Reads the profiles of `userIds` that exist, in one round trip and outside any transaction. */
export async function readProfiles(userIds: string[]): Promise<Profile[]> {
  if (userIds.length === 0) return [];
  const snapshots = await firestore.getAll(...userIds.map((userId) => collections.profiles.doc(userId)));
  return snapshots.map(getValidData).filter((profile): profile is Profile => profile !== undefined);
}

export async function readOwnerProfiles(): Promise<Profile[]> {
  const snapshot = await collections.profiles.where('role', '==', 'owner').get();
  return listValidDocuments(snapshot);
}
