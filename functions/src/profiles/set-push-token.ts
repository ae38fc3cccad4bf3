import type { Profile } from '@landau/domain';

import type { Handler } from '../callable/handler';
import { createFieldRefusal, createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { queryDocuments, updateDocument, type TransactionContext } from '../database/transactions';

const NO_TOKEN = { push_token: null, push_platform: null, unregistered_push_token: null };

function readProfilesWithToken(context: TransactionContext, token: string): Promise<Profile[]> {
  return queryDocuments(context, collections.profiles.where('push_token', '==', token));
}

export const setPushToken: Handler<'setPushToken'> = async ({ token, platform }, context) => {
  const callerReference = collections.profiles.doc(context.callerId);
  if (token === null) return updateDocument(context, callerReference, NO_TOKEN);
  if (!context.adapters.sendPush) throw createRefusal('not_configured', 'PUSH_GATEWAY_URL is not set');
  // A phone caches its token and sends it at each launch, and a token on the profile turns its local reminders off.
  if (token === context.callerProfile.unregistered_push_token) {
    throw createFieldRefusal('token', 'APNs or FCM reported this token as unregistered');
  }

  // A token identifies a phone, whose previous user must not receive pushes on it any more.
  for (const { id } of await readProfilesWithToken(context, token)) {
    if (id !== context.callerId) updateDocument(context, collections.profiles.doc(id), NO_TOKEN);
  }
  updateDocument(context, callerReference, { push_token: token, push_platform: platform });
};

export async function clearUnregisteredToken(context: TransactionContext, token: string): Promise<void> {
  for (const { id } of await readProfilesWithToken(context, token)) {
    updateDocument(context, collections.profiles.doc(id), { ...NO_TOKEN, unregistered_push_token: token });
  }
}
