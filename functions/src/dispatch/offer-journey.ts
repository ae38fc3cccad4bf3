import { getOfferExpiry, isOfferExpiryAllowed } from '@landau/domain';

import type { Handler } from '../callable/handler';
import { createFieldRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocuments, updateDocument } from '../database/transactions';
import { assertActionAllowed, assertDriverAuthorised, assertVersion } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';
import { transitionJourney } from '../journeys/transition-journey';
import { issueOffers, markExpiredOffers, readPendingOffers } from '../offers/offer-store';

export const offerJourney: Handler<'offerJourney'> = async (request, context) => {
  const { journey_id, driver_ids, expires_at, version } = request;
  const { nowMs } = context;
  if (expires_at !== null && !isOfferExpiryAllowed(expires_at, nowMs)) {
    throw createFieldRefusal('expires_at', `Expected a time in the 7 days after ${nowMs}, received ${expires_at}`);
  }

  const [journey, profiles] = await Promise.all([
    readJourney(context, journey_id),
    readDocuments(context, collections.profiles, driver_ids),
  ]);
  if (version !== null) assertVersion(journey, version);
  assertActionAllowed(journey, 'offer');
  for (const driverId of driver_ids) assertDriverAuthorised(driverId, profiles.get(driverId));

  const isDraft = journey.status === 'draft';
  const pendingOffers = isDraft ? [] : await readPendingOffers(context, 'journey_id', journey.id);
  const openOffers = markExpiredOffers(context, pendingOffers);
  const newDriverIds = [...new Set(driver_ids)].filter((id) => !openOffers.some(({ driver_id }) => driver_id === id));
  const expiresAtMs = expires_at ?? getOfferExpiry(journey.pickup_time, nowMs);
  const recipients = newDriverIds.map((driver_id) => ({ driver_id, expires_at: expiresAtMs, changes: [] }));
  const offers = [...openOffers, ...issueOffers(context, journey, recipients)];
  const extendedOffers = openOffers.filter(
    (offer) => driver_ids.includes(offer.driver_id) && expires_at !== null && offer.expires_at < expires_at,
  );
  for (const { id } of extendedOffers) updateDocument(context, collections.offers.doc(id), { expires_at: expiresAtMs });

  return {
    version: isDraft ? transitionJourney(context, journey, { status: 'offered' }) : journey.version,
    offer_ids: driver_ids.flatMap((id) => offers.find(({ driver_id }) => driver_id === id)?.id ?? []),
    created_count: newDriverIds.length,
    extended_count: extendedOffers.length,
  };
};
