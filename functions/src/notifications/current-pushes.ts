import {
  isActiveStatus,
  isOfferOpen,
  isScheduledStatus,
  listDispatchAlerts,
  UNASSIGNED_STATUSES,
  type DispatchAlert,
  type FieldChange,
  type Journey,
  type JourneySummary,
  type NotificationTarget,
} from '@landau/domain';

import { collections } from '../database/collections';
import { readValidDocuments } from '../database/read-valid-documents';
import type { PushJob } from '../database/server-documents';
import { listValidDocuments } from '../database/transactions';

// A job can be retried hours after its commit, so its pushes are derived from the documents as they are now.

export interface CurrentPush {
  /** Null addresses every owner. */
  userId: string | null;
  target: NotificationTarget;
  journeyId: string;
  summary: JourneySummary;
  changes: FieldChange[];
  expiresAtMs: number;
}

async function hasOpenOffer({ id }: Journey, nowMs: number): Promise<boolean> {
  const snapshot = await collections.offers.where('journey_id', '==', id).where('state', '==', 'pending').get();
  return listValidDocuments(snapshot).some((offer) => isOfferOpen(offer, nowMs));
}

async function hasDispatchAlert(journey: Journey, alert: DispatchAlert, nowMs: number): Promise<boolean> {
  const [driver] = await readValidDocuments(collections.profiles, journey.driver_id ? [journey.driver_id] : []);
  return listDispatchAlerts(journey, { isDriverAccessRemoved: driver?.authorised === false }, nowMs).includes(alert);
}

async function isPushCurrent(job: PushJob, userId: string | null, journey: Journey, nowMs: number): Promise<boolean> {
  const isScheduled = journey.driver_id === userId && isScheduledStatus(journey.status);
  const isAwaitingStart = isScheduled && journey.status === 'assigned';

  switch (job.push_type) {
    case 'assigned':
    case 'edited':
      return isScheduled;
    case 'message':
      return isScheduled && isActiveStatus(journey.status);
    case 'request_declined':
      return isScheduled && journey.reassignment_request === null;
    case 'start_undone':
      return isAwaitingStart;
    case 'reminder':
      return isAwaitingStart && journey.pickup_time === job.journey_summary.pickup_time;
    case 'removed':
      return journey.driver_id !== userId;
    case 'needs_driver':
      return UNASSIGNED_STATUSES.includes(journey.status) && !(await hasOpenOffer(journey, nowMs));
    case 'offer':
    case 'cancelled':
    case 'passenger_message':
      return true;
    default:
      return hasDispatchAlert(journey, job.push_type, nowMs);
  }
}

async function readOfferPushes({ recipients }: PushJob, nowMs: number): Promise<CurrentPush[]> {
  const offerIds = recipients.flatMap(({ target }) => (target.type === 'offer' ? target.offer_id : []));
  return (await readValidDocuments(collections.offers, offerIds))
    .filter((offer) => isOfferOpen(offer, nowMs))
    .map((offer) => ({
      userId: offer.driver_id,
      target: { type: 'offer', offer_id: offer.id },
      journeyId: offer.journey_id,
      summary: offer.journey_summary,
      changes: offer.changes,
      expiresAtMs: offer.expires_at,
    }));
}

/** Returns the pushes of `job` that are true at `nowMs`. They are all about one journey. */
export async function readCurrentPushes(job: PushJob, nowMs: number): Promise<CurrentPush[]> {
  // Only a job of offers has more than one recipient.
  const [recipient] = job.recipients;
  if (!recipient) return [];
  const { user_id: userId, target } = recipient;
  if (target.type === 'offer') return readOfferPushes(job, nowMs);

  const [journey] = await readValidDocuments(collections.journeys, [target.journey_id]);
  if (!journey || !(await isPushCurrent(job, userId, journey, nowMs))) return [];
  // A former driver may not read later edits, and would not recognise the journey by them.
  const summary = job.push_type === 'removed' ? job.journey_summary : journey;
  return [{ userId, target, journeyId: journey.id, summary, changes: [], expiresAtMs: job.expires_at }];
}
