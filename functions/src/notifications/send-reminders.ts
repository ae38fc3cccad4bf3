import {
  getReminderId,
  getReminderTime,
  MINUTE_MS,
  REMINDER_MINUTES_OPTIONS,
  type Journey,
  type Profile,
} from '@landau/domain';

import { collections } from '../database/collections';
import { readValidDocuments } from '../database/read-valid-documents';
import { runTransactionPerItem } from '../database/transactions';
import { enqueueDriverPush } from './push-outbox';
import { createReminderMarker, queryJourneysByPickup } from './scheduled-pushes';

const MAX_LEAD_TIME_MS = Math.max(...REMINDER_MINUTES_OPTIONS) * MINUTE_MS;

/** A phone with no push token schedules its own reminders. */
function isReminderDue(journey: Journey, profiles: Profile[], nowMs: number): boolean {
  const profile = profiles.find(({ id }) => id === journey.driver_id);
  return !!profile?.push_token && getReminderTime(journey, profile.reminder_minutes) <= nowMs;
}

export async function sendReminders(): Promise<void> {
  const nowMs = Date.now();
  const journeys = await queryJourneysByPickup(['assigned'], nowMs, nowMs + MAX_LEAD_TIME_MS);
  const driverIds = journeys.flatMap(({ driver_id }) => driver_id ?? []);
  const profiles = await readValidDocuments(collections.profiles, driverIds);

  const dueJourneys = journeys.filter((journey) => isReminderDue(journey, profiles, nowMs));
  await runTransactionPerItem(dueJourneys, async (context, journey) => {
    const isFirstReminder = await createReminderMarker(context, getReminderId(journey), journey);
    if (isFirstReminder && journey.driver_id) enqueueDriverPush(context, 'reminder', journey, journey.driver_id);
  });
}
