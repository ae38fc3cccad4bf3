import type { Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument } from '../database/transactions';
import { assertAnswerAllowed, closeOffer } from './offer-store';

export const withdrawOffer: Handler<'withdrawOffer'> = async ({ offer_id }, context) => {
  const offer = await readDocument(context, collections.offers.doc(offer_id));
  if (!offer) throw createRefusal('not_found', `Offer ${offer_id} does not exist`);
  const isRepeat = offer.state === 'withdrawn' && offer.withdrawal_reason === null;
  if (isRepeat) return;

  assertAnswerAllowed(offer, null, context.nowMs);
  closeOffer(context, offer, { state: 'withdrawn' });
};
