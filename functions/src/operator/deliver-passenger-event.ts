import { parseDocument } from '@landau/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Adapters } from '../adapters/adapters';
import { deliverMessage } from '../contact/message-delivery';
import { collections } from '../database/collections';
import { PassengerEventJobSchema, type PassengerEventJob } from '../database/server-documents';
import { readPassengerIdentity } from './passenger-identity';

async function readEventFields({ event }: PassengerEventJob) {
  if (event.type === 'message.sent') return { message_id: event.message_id, body: event.body };

  const driver = event.driver_id === null ? undefined : (await collections.profiles.doc(event.driver_id).get()).data();
  return { status: event.status, driver_name: driver?.display_name ?? null, version: event.version };
}

/** Sends one job of `passengerOutbox`. A rejection makes Cloud Functions retry it, until the job expires. */
export async function deliverPassengerEvent(
  snapshot: DocumentSnapshot | undefined,
  { sendPassengerEvent }: Adapters,
): Promise<void> {
  if (!snapshot || !sendPassengerEvent) return;
  const job = parseDocument(PassengerEventJobSchema, snapshot);
  if (!job) return;

  const sendEvent = async () => {
    const [identity, fields] = await Promise.all([readPassengerIdentity(job.journey_id), readEventFields(job)]);
    await sendPassengerEvent({
      id: snapshot.id,
      type: job.event.type,
      occurredAtMs: job.occurred_at,
      data: { ...identity, ...fields },
    });
  };

  if (job.event.type === 'message.sent') await deliverMessage(job.event.message_id, job.expires_at, sendEvent);
  else if (Date.now() < job.expires_at) await sendEvent();
}
