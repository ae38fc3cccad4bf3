import { createZonedCalendar, SECOND_MS } from '@landau/domain';
import * as v from 'valibot';

import { createRetryingTask } from '@/api-client/retry';
import { createFormatter } from '@/utils/text/formatter';
import { composeReminder } from '@/utils/text/reminder';

import type { PendingWrites } from '../pending-writes';
import { createStoredValue, getUserKey } from '../storage';
import { applyStageChanges } from '../trip/stage-state';
import type { TripEngine } from '../trip/trip-engine';
import type { UserContext } from '../user-context';
import { planReminders, type PlannedReminder } from './reminder-plan';

/** Keeps the device's reminders equal to the plan for the user's journeys, while the profile has no push token. */
export function createReminderScheduler(context: UserContext, pendingWrites: PendingWrites, trip: TripEngine) {
  const { push, storage, clock, device, userId, listeners, queries, signal } = context;
  const storedTimes = createStoredValue(storage, getUserKey(userId, 'reminders'), v.record(v.string(), v.number()));
  /** What this process last passed to the system for each reminder id, so that only a change is scheduled again. */
  const scheduledArguments = new Map<string, string>();

  const readPreviousTimes = async () => (await storedTimes.read().catch(console.error)) ?? {};

  async function cancelUnplannedReminders(plan: PlannedReminder[], previousIds: string[]): Promise<void> {
    const ids = new Set([...previousIds, ...(await push.listReminderIds())]);
    plan.forEach(({ id }) => ids.delete(id));
    ids.forEach((id) => scheduledArguments.delete(id));
    await Promise.all([...ids].map((id) => push.cancelReminder(id)));
  }

  async function scheduleChangedReminders(plan: PlannedReminder[], timeZone: string): Promise<void> {
    const calendar = createZonedCalendar(timeZone);
    const today = calendar.getWallTime(clock.getTime()).date;
    const formatter = createFormatter({ calendar, today, timeZone, regionalSettings: device.getRegionalSettings() });
    // The system applies these when a reminder is scheduled, so a change of either schedules all of them again.
    const permissions = await Promise.all([push.getPermission(), push.canScheduleExactAlarms()]);
    // Each connection check can move the offset by a few milliseconds.
    const clockOffsetMs = Math.round(clock.getOffset() / SECOND_MS) * SECOND_MS;

    for (const { id, journey, timeMs } of plan) {
      const payload = { id, ...composeReminder(journey, formatter) };
      const serializedArguments = JSON.stringify([timeMs - clockOffsetMs, payload, permissions]);
      // A reminder this close is already with the system, and would be in the past by the time it was replaced.
      if (timeMs <= clock.getTime() + 2 * SECOND_MS || scheduledArguments.get(id) === serializedArguments) continue;
      await push.schedule(timeMs - clockOffsetMs, payload);
      scheduledArguments.set(id, serializedArguments);
    }
  }

  const reconcileReminders = createRetryingTask(async () => {
    const previousTimes = await readPreviousTimes();
    const profile = listeners.getData(queries.profile);
    const operator = listeners.getData(queries.operator);
    const journeys = listeners.getData(queries.assignedJourneys);
    if (!profile || !operator || !journeys) return;

    const { stages } = trip.store.getState();
    const plan = planReminders({
      journeys: profile.push_token === null ? journeys.map((journey) => applyStageChanges(stages, journey)) : [],
      reminderMinutes: pendingWrites.store.getState().preferences?.reminder_minutes ?? profile.reminder_minutes,
      previousTimes,
      nowMs: clock.getTime(),
    });
    await cancelUnplannedReminders(plan, Object.keys(previousTimes));
    if (plan.length === 0) return storedTimes.remove();

    await scheduleChangedReminders(plan, operator.time_zone);
    await storedTimes.write(Object.fromEntries(plan.map(({ id, timeMs }) => [id, timeMs])));
  }, signal);

  async function cancelReminders(): Promise<void> {
    // `signal` is aborted, so this only waits for a run in flight, which could schedule a reminder again.
    await reconcileReminders();
    await cancelUnplannedReminders([], Object.keys(await readPreviousTimes()));
    await storedTimes.remove();
  }

  return { reconcileReminders, cancelReminders };
}
