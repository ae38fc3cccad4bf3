import type { Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { queryDocuments, updateDocument } from '../database/transactions';

const NO_TOKEN = { push_token: null, push_platform: null };

export const setPushToken: Handler<'setPushToken'> = async ({ token, platform }, context) => {
  const callerReference = collections.profiles.doc(context.callerId);
  if (token === null) return updateDocument(context, callerReference, NO_TOKEN);
  if (!context.adapters.sendPush) throw createRefusal('not_configured', 'PUSH_GATEWAY_URL is not set');

  // A token identifies a phone, whose previous user must not receive pushes on it any more.
  const profilesWithToken = await queryDocuments(context, collections.profiles.where('push_token', '==', token));
  for (const { id } of profilesWithToken) {
    if (id !== context.callerId) updateDocument(context, collections.profiles.doc(id), NO_TOKEN);
  }
  updateDocument(context, callerReference, { push_token: token, push_platform: platform });
};
