import type { Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, updateDocument } from '../database/transactions';
import { readPendingOffers, withdrawOffers } from '../offers/offer-store';

export const updateDriver: Handler<'updateDriver'> = async (request, context) => {
  const reference = collections.profiles.doc(request.driver_id);
  const profile = await readDocument(context, reference);
  if (!profile) throw createRefusal('not_found', `Profile ${request.driver_id} does not exist`);

  const authorised = request.authorised ?? profile.authorised;
  if (profile.id === context.callerId && !authorised) {
    throw createRefusal('self_update_forbidden', 'An owner cannot change their own authorised field');
  }

  if (!authorised) withdrawOffers(context, await readPendingOffers(context, 'driver_id', profile.id), 'access_removed');
  updateDocument(context, reference, {
    display_name: request.display_name ?? profile.display_name,
    authorised,
    ...(!authorised && { push_token: null, push_platform: null }),
  });
};
