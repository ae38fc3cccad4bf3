import { randomUUID } from 'node:crypto';

import type { OperatorSettings, Profile } from '@landau/domain';
import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { buildNewProfile } from '../functions/src/profiles/new-profile';
import { getLoginCodeId } from '../functions/src/sign-in/login-codes';

export interface OperatorSetup {
  /** Without `drive_minutes_per_10_km`, the stored value stays. */
  settings: Omit<OperatorSettings, 'drive_minutes_per_10_km'> & Partial<OperatorSettings>;
  /** `email` is trimmed and in lower case, as `EmailSchema` returns it. */
  owner: Pick<Profile, 'email' | 'display_name'>;
}

/**
 * Writes `settings/operator`, makes `owner` an authorised owner and resets their sign-in limits. An existing profile
 * with that address keeps its id and preferences. Resolves to the owner's user id.
 */
export function createOperator(app: App, { settings, owner }: OperatorSetup): Promise<string> {
  const firestore = getFirestore(app);
  const profiles = firestore.collection('profiles');

  return firestore.runTransaction(async (transaction) => {
    const [existingProfile] = (await transaction.get(profiles.where('email', '==', owner.email).limit(1))).docs;
    const reference = existingProfile?.ref ?? profiles.doc(randomUUID());
    const loginCode = await transaction.get(firestore.collection('loginCodes').doc(getLoginCodeId(owner.email)));

    transaction.set(firestore.doc('settings/operator'), settings, { merge: true });
    if (loginCode.exists) transaction.update(loginCode.ref, { requested_at: [] });
    if (existingProfile) transaction.update(reference, { ...owner, role: 'owner', authorised: true });
    else transaction.create(reference, buildNewProfile({ ...owner, role: 'owner' }));
    return reference.id;
  });
}
