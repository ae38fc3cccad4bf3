import type { Journey } from './documents';
import { MINUTE_MS } from './durations';

type RemindedJourney = Pick<Journey, 'id' | 'driver_id' | 'pickup_time'>;

export function getReminderTime(journey: RemindedJourney, reminderMinutes: number): number {
  return journey.pickup_time - reminderMinutes * MINUTE_MS;
}

/** A driver gets one reminder per journey and pickup time, so a moved pickup has a new id. */
export function getReminderId(journey: RemindedJourney): string {
  return `${journey.id}_${journey.driver_id}_${journey.pickup_time}`;
}
