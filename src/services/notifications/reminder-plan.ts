import { getReminderId, getReminderTime, SECOND_MS, type Journey } from '@landau/domain';

/** Android keeps at most 50 pending triggers, and iOS 64. */
export const MAX_REMINDER_COUNT = 50;
/** A trigger in the past throws, so a reminder that is already due is scheduled this far ahead. */
export const OVERDUE_DELAY_MS = 30 * SECOND_MS;

export interface PlannedReminder {
  id: string;
  journey: Journey;
  /** By the server's clock. A time in the past means that the reminder has been delivered. */
  timeMs: number;
}

interface PlanInput {
  journeys: Journey[];
  reminderMinutes: number;
  /** The `timeMs` of each reminder of the previous plan, by id. */
  previousTimes: Record<string, number>;
  nowMs: number;
}

/** Returns one local reminder for each upcoming journey that has not started, earliest first. */
export function planReminders({ journeys, reminderMinutes, previousTimes, nowMs }: PlanInput): PlannedReminder[] {
  return journeys
    .filter((journey) => journey.status === 'assigned' && journey.pickup_time > nowMs)
    .sort((first, second) => first.pickup_time - second.pickup_time)
    .slice(0, MAX_REMINDER_COUNT)
    .map((journey) => {
      const id = getReminderId(journey);
      const previousTimeMs = previousTimes[id] ?? Infinity;
      if (previousTimeMs <= nowMs) return { id, journey, timeMs: previousTimeMs };

      const earliestTimeMs = Math.min(previousTimeMs, nowMs + OVERDUE_DELAY_MS);
      return { id, journey, timeMs: Math.max(getReminderTime(journey, reminderMinutes), earliestTimeMs) };
    });
}
