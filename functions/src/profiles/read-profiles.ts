import { ProfileSchema, type Profile } from '@landau/domain';
import * as v from 'valibot';

import { collections, firestore } from '../database/collections';

/** Reads the profiles of `userIds` that exist, in one round trip and outside any transaction. */
export async function readProfiles(userIds: string[]): Promise<Profile[]> {
  if (userIds.length === 0) return [];
  const snapshots = await firestore.getAll(...userIds.map((userId) => collections.profiles.doc(userId)));
  return snapshots.filter(({ exists }) => exists).map((snapshot) => v.parse(ProfileSchema, snapshot.data()));
}

export async function readOwnerProfiles(): Promise<Profile[]> {
  const snapshot = await collections.profiles.where('role', '==', 'owner').get();
  return snapshot.docs.map((document) => document.data());
}
