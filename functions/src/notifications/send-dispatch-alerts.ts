import {
  getReminderId,
  HOUR_MS,
  listPushedDispatchAlerts,
  NO_DRIVER_LEAD_TIME_MS,
  SCHEDULED_STATUSES,
  UNASSIGNED_STATUSES,
  type Journey,
} from '@landau/domain';

import { collections } from '../database/collections';
import { listValidDocuments, runTransactionPerItem } from '../database/transactions';
import { enqueueOwnerPush } from './push-outbox';
import { createReminderMarker, MARKER_RETENTION_MS, queryJourneysByPickup } from './scheduled-pushes';

/** A journey can be booked, or lose its driver, after its pickup time. Each run reads back this far for those. */
const MAX_OVERDUE_MS = HOUR_MS;

async function queryUnauthorisedDriverJourneys(nowMs: number): Promise<Journey[]> {
  const profiles = await collections.profiles.where('authorised', '==', false).get();
  const snapshots = await Promise.all(
    profiles.docs.map(({ id }) =>
      collections.journeys.where('driver_id', '==', id).where('status', 'in', SCHEDULED_STATUSES).get(),
    ),
  );
  // An older journey would be pushed again each time that its marker was deleted.
  return snapshots.flatMap(listValidDocuments).filter(({ pickup_time }) => pickup_time + MARKER_RETENTION_MS > nowMs);
}

export async function sendDispatchAlerts(): Promise<void> {
  const nowMs = Date.now();
  const [imminentJourneys, unauthorisedDriverJourneys] = await Promise.all([
    queryJourneysByPickup([...UNASSIGNED_STATUSES, 'assigned'], nowMs - MAX_OVERDUE_MS, nowMs + NO_DRIVER_LEAD_TIME_MS),
    queryUnauthorisedDriverJourneys(nowMs),
  ]);
  const listAlerts = (journey: Journey, isDriverAccessRemoved: boolean) =>
    listPushedDispatchAlerts(journey, { isDriverAccessRemoved }, nowMs).map((alert) => ({ journey, alert }));

  // A journey's last push replaces its others, so the loss of access, which explains a late start, is last.
  const alerts = [
    ...imminentJourneys.flatMap((journey) => listAlerts(journey, false)),
    ...unauthorisedDriverJourneys.flatMap((journey) => listAlerts(journey, true)),
  ];
  await runTransactionPerItem(alerts, async (context, { journey, alert }) => {
    const isFirstAlert = await createReminderMarker(context, `${alert}_${getReminderId(journey)}`, journey);
    if (isFirstAlert) enqueueOwnerPush(context, alert, journey);
  });
}
