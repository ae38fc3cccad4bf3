import {
  DAY_MS,
  getReminderId,
  getReminderTime,
  MINUTE_MS,
  REMINDER_MINUTES_OPTIONS,
  type Journey,
  type Profile,
} from '@landau/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from '../database/collections';
import {
  listValidDocuments,
  readDocument,
  runTransactionPerItem,
  setDocument,
  type TransactionContext,
} from '../database/transactions';
import { readProfiles } from '../profiles/read-profiles';
import { enqueueDriverPush } from './push-outbox';

const MAX_LEAD_TIME_MS = Math.max(...REMINDER_MINUTES_OPTIONS) * MINUTE_MS;

/** A phone with no push token schedules its own reminders. */
function isReminderDue(journey: Journey, profiles: Profile[], nowMs: number): boolean {
  const profile = profiles.find(({ id }) => id === journey.driver_id);
  return !!profile?.push_token && getReminderTime(journey, profile.reminder_minutes) <= nowMs;
}

async function enqueueReminder(context: TransactionContext, dueJourney: Journey): Promise<void> {
  const reminderReference = collections.sentReminders.doc(getReminderId(dueJourney));
  if (await readDocument(context, reminderReference)) return;

  // The next run reconsiders a journey that has changed since the query.
  const journey = await readDocument(context, collections.journeys.doc(dueJourney.id));
  if (journey?.version !== dueJourney.version || journey.driver_id === null) return;

  setDocument(context, reminderReference, { delete_at: journey.pickup_time + DAY_MS });
  enqueueDriverPush(context, 'reminder', journey, journey.driver_id);
}

export async function sendReminders(): Promise<void> {
  const nowMs = Date.now();
  const snapshot = await collections.journeys
    .where('status', '==', 'assigned')
    .where('pickup_time', '>', Timestamp.fromMillis(nowMs))
    .where('pickup_time', '<=', Timestamp.fromMillis(nowMs + MAX_LEAD_TIME_MS))
    .get();
  const upcomingJourneys = listValidDocuments(snapshot);
  const profiles = await readProfiles(upcomingJourneys.flatMap(({ driver_id }) => driver_id ?? []));

  const dueJourneys = upcomingJourneys.filter((journey) => isReminderDue(journey, profiles, nowMs));
  await runTransactionPerItem(dueJourneys, enqueueReminder);
}
