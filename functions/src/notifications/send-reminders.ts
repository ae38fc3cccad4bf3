import { DAY_MS, getReminderId, getReminderTime, MINUTE_MS, REMINDER_MINUTES_OPTIONS } from '@landau/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from '../database/collections';
import { readDocument, runTransactionPerId, setDocument, type TransactionContext } from '../database/transactions';
import { enqueueDriverPush } from './push-outbox';

const MAX_LEAD_TIME_MS = Math.max(...REMINDER_MINUTES_OPTIONS) * MINUTE_MS;

async function enqueueDueReminder(context: TransactionContext, journeyId: string): Promise<void> {
  const journey = await readDocument(context, collections.journeys.doc(journeyId));
  if (journey?.status !== 'assigned' || journey.driver_id === null) return;

  const reminderReference = collections.sentReminders.doc(getReminderId(journey));
  const [profile, sentReminder] = await Promise.all([
    readDocument(context, collections.profiles.doc(journey.driver_id)),
    readDocument(context, reminderReference),
  ]);
  // A phone with no push token schedules its own reminders.
  if (sentReminder || !profile?.push_token) return;
  if (context.nowMs < getReminderTime(journey, profile.reminder_minutes)) return;

  setDocument(context, reminderReference, { delete_at: journey.pickup_time + DAY_MS });
  enqueueDriverPush(context, 'reminder', journey, profile.id);
}

export async function sendReminders(): Promise<void> {
  const nowMs = Date.now();
  const upcomingJourneys = await collections.journeys
    .where('status', '==', 'assigned')
    .where('pickup_time', '>', Timestamp.fromMillis(nowMs))
    .where('pickup_time', '<=', Timestamp.fromMillis(nowMs + MAX_LEAD_TIME_MS))
    .select()
    .get();
  const journeyIds = upcomingJourneys.docs.map(({ id }) => id);
  await runTransactionPerId(journeyIds, enqueueDueReminder);
}
