import type { Journey, Offer } from '@landau/domain';

/** Returns each driver's newest offer or notice in `documents`. */
export function listNewestPerDriver<Item extends { driver_id: string; created_at: number }>(documents: Item[]): Item[] {
  const oldestFirst = [...documents].sort((first, second) => first.created_at - second.created_at);
  return [...new Map(oldestFirst.map((document) => [document.driver_id, document])).values()];
}

/** An offer stays `accepted` after its driver is taken off the journey. A `journey` older than the answer proves nothing. */
export function isAcceptanceUndone(offer: Offer, journey: Journey): boolean {
  return (
    offer.state === 'accepted' && offer.driver_id !== journey.driver_id && journey.updated_at > (offer.closed_at ?? 0)
  );
}
