import { DAY_MS, type Journey, type JourneyStatus } from '@landau/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from '../database/collections';
import { listValidDocuments, setDocument, type TransactionContext } from '../database/transactions';

/** How long after the pickup a marker in `sentReminders` is kept. */
export const MARKER_RETENTION_MS = DAY_MS;

/** Reads the journeys in `statuses` whose pickup is after `startMs` and no later than `endMs`. */
export async function queryJourneysByPickup(
  statuses: readonly JourneyStatus[],
  startMs: number,
  endMs: number,
): Promise<Journey[]> {
  const snapshot = await collections.journeys
    .where('status', 'in', statuses)
    .where('pickup_time', '>', Timestamp.fromMillis(startMs))
    .where('pickup_time', '<=', Timestamp.fromMillis(endMs))
    .get();
  return listValidDocuments(snapshot);
}

/** Resolves to false if an earlier run has created the marker, and so has enqueued its push. */
export async function createReminderMarker(
  context: TransactionContext,
  markerId: string,
  journey: Journey,
): Promise<boolean> {
  const reference = collections.sentReminders.doc(markerId);
  if ((await context.transaction.get(reference)).exists) return false;
  setDocument(context, reference, { delete_at: journey.pickup_time + MARKER_RETENTION_MS });
  return true;
}
