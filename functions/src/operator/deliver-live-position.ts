import { decodeDocument, LivePositionSchema } from '@landau/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';

import type { Adapters } from '../adapters/adapters';
import { collections } from '../database/collections';
import { readPassengerIdentity } from './passenger-identity';

/** Sends a written live position to the passenger channel. A failure is not retried: the next position replaces it. */
export async function deliverLivePosition(
  snapshot: DocumentSnapshot | undefined,
  { sendPassengerEvent }: Adapters,
): Promise<void> {
  if (!snapshot?.exists || !sendPassengerEvent) return;
  const { journey_id, lat, lng, recorded_at } = v.parse(LivePositionSchema, decodeDocument(snapshot));

  const [identity, currentPosition] = await Promise.all([
    readPassengerIdentity(journey_id),
    collections.livePositions.doc(journey_id).get(),
  ]);
  // Triggers run in no fixed order, so a newer position or the end of the trip can precede this one.
  if (currentPosition.data()?.recorded_at !== recorded_at) return;

  await sendPassengerEvent({
    id: `${journey_id}_${recorded_at}`,
    type: 'journey.location_updated',
    occurredAtMs: recorded_at,
    data: { ...identity, lat, lng, recorded_at: new Date(recorded_at).toISOString() },
  });
}
