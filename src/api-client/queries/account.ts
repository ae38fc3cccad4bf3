import { OperatorSettingsSchema, ProfileSchema, type Preferences } from '@landau/domain';
import { doc, updateDoc, type Firestore } from 'firebase/firestore';

import { createDocumentQuery } from '../live-query';

export const operatorQuery = createDocumentQuery('settings/operator', OperatorSettingsSchema);

export function createProfileQuery(userId: string) {
  return createDocumentQuery(`profiles/${userId}`, ProfileSchema);
}

export function writePreferences(firestore: Firestore, userId: string, changes: Partial<Preferences>): Promise<void> {
  return updateDoc(doc(firestore, 'profiles', userId), changes);
}
