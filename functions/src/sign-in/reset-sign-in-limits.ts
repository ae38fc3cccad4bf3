import type { Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, updateDocument } from '../database/transactions';
import { getLoginCodeId } from './login-codes';

/** Clears the request counts of the driver's address. A code that has been mailed stays valid. */
export const resetSignInLimits: Handler<'resetSignInLimits'> = async ({ driver_id }, context) => {
  const profile = await readDocument(context, collections.profiles.doc(driver_id));
  if (!profile) throw createRefusal('not_found', `Profile ${driver_id} does not exist`);

  const reference = collections.loginCodes.doc(getLoginCodeId(profile.email));
  if (await readDocument(context, reference)) updateDocument(context, reference, { requested_at: [] });
};
