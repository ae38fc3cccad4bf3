import { createZonedCalendar, SECOND_MS } from '@landau/domain';
import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { createProfileQuery, operatorQuery } from '@/api-client/queries/account';
import { createAssignedJourneysQuery } from '@/api-client/queries/journeys';
import type { PendingWrites } from '@/services/pending-writes';
import type { Unsubscribe } from '@/services/platform';
import { createStoredValue, getUserKey } from '@/services/storage';
import { applyStageChanges } from '@/services/trip/stage-state';
import type { TripEngine } from '@/services/trip/trip-engine';
import { createFormatter } from '@/utils/formatter';

import type { CoreServices } from './create-services';
import type { PushRegistration } from './push-registration';
import { planReminders, type PlannedReminder } from './reminder-plan';
import { composeReminder } from './reminder-text';
import type { ServerConnection } from './server-connection';

/** Keeps the device's reminders in step with the user's journeys while the profile has no push token. */
export interface ReminderScheduler {
  start(): Unsubscribe;
  /** Cancels every reminder. Never rejects. */
  clear(): Promise<void>;
}

interface Dependencies extends Pick<ServerConnection, 'listeners' | 'connection'> {
  userId: string;
  pendingWrites: PendingWrites;
  pushRegistration: PushRegistration;
  trip: TripEngine;
}

export function createReminderScheduler(
  { push, storage, clock, device }: CoreServices,
  { userId, listeners, connection, pendingWrites, pushRegistration, trip }: Dependencies,
): ReminderScheduler {
  const profileQuery = createProfileQuery(userId);
  const journeysQuery = createAssignedJourneysQuery(userId);
  const storedTimes = createStoredValue(storage, getUserKey(userId, 'reminders'), v.record(v.string(), v.number()));
  const mutex = new Mutex();
  const getClockOffset = () => clock.toServerTime(0);
  let appliedOffsetMs = 0;

  async function cancelUnplannedReminders(plan: PlannedReminder[], previousIds: string[]): Promise<void> {
    const ids = new Set([...previousIds, ...(await push.listReminderIds())]);
    plan.forEach(({ id }) => ids.delete(id));
    await Promise.all([...ids].map((id) => push.cancelReminder(id)));
  }

  async function scheduleReminders(plan: PlannedReminder[], timeZone: string): Promise<void> {
    const calendar = createZonedCalendar(timeZone);
    const today = calendar.getWallTime(clock.getTime()).date;
    const formatter = createFormatter({ calendar, today, timeZone, regionalSettings: device.getRegionalSettings() });
    for (const { id, journey, timeMs } of plan) {
      // A reminder this close is already with the system, and would be in the past by the time it was replaced.
      if (timeMs <= clock.getTime() + SECOND_MS) continue;
      await push.schedule(timeMs - appliedOffsetMs, { id, ...composeReminder(journey, formatter) });
    }
  }

  async function readPreviousTimes(): Promise<Record<string, number>> {
    return (await storedTimes.read().catch(console.error)) ?? {};
  }

  async function applyPlan(): Promise<void> {
    const previousTimes = await readPreviousTimes();
    const profile = listeners.getData(profileQuery);
    const operator = listeners.getData(operatorQuery);
    const journeys = listeners.getData(journeysQuery);
    if (!profile || !operator || !journeys) return;

    const { stages } = trip.store.getState();
    const plan = planReminders({
      journeys: profile.push_token === null ? journeys.map((journey) => applyStageChanges(stages, journey)) : [],
      reminderMinutes: pendingWrites.store.getState().preferences?.reminder_minutes ?? profile.reminder_minutes,
      previousTimes,
      nowMs: clock.getTime(),
    });
    appliedOffsetMs = getClockOffset();
    await cancelUnplannedReminders(plan, Object.keys(previousTimes));
    if (plan.length === 0) return storedTimes.remove();

    await scheduleReminders(plan, operator.time_zone);
    await storedTimes.write(Object.fromEntries(plan.map(({ id, timeMs }) => [id, timeMs])));
  }

  async function cancelAllReminders(): Promise<void> {
    await cancelUnplannedReminders([], Object.keys(await readPreviousTimes()));
    await storedTimes.remove();
  }

  function reconcileReminders(): void {
    mutex.runExclusive(applyPlan).catch(console.error);
  }

  return {
    start() {
      const subscriptions = [
        listeners.retain(profileQuery, reconcileReminders),
        listeners.retain(journeysQuery, reconcileReminders),
        pendingWrites.store.subscribe(reconcileReminders),
        // Registration runs on each return to the foreground, when the notification or alarm permission can be new.
        pushRegistration.store.subscribe(reconcileReminders),
        trip.store.subscribe((state, previousState) => {
          if (state.stages.pendingChanges !== previousState.stages.pendingChanges) reconcileReminders();
        }),
        // Each connection check measures the clock offset.
        connection.store.subscribe(() => {
          if (getClockOffset() !== appliedOffsetMs) reconcileReminders();
        }),
      ];
      reconcileReminders();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    clear: () => mutex.runExclusive(cancelAllReminders).catch(console.error),
  };
}
