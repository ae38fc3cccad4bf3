import { findScheduleConflicts, type Journey, type ScheduleParameters } from '@landau/domain';

import { createRefusal } from '../callable/refusal';
import { readOperatorSettings } from '../database/operator-settings';
import type { TransactionContext } from '../database/transactions';
import { readSchedule } from './journey-reads';

interface DriverSchedule {
  journeys: Journey[];
  parameters: ScheduleParameters;
}

export async function readDriverSchedule(context: TransactionContext, driverId: string): Promise<DriverSchedule> {
  const [journeys, operator] = await Promise.all([readSchedule(context, driverId), readOperatorSettings()]);
  return { journeys, parameters: { nowMs: context.nowMs, minutesPer10Km: operator.drive_minutes_per_10_km } };
}

export function assertConflictsConfirmed(journey: Journey, schedule: DriverSchedule, confirmedIds: string[]): void {
  const conflictIds = findScheduleConflicts(journey, schedule.journeys, schedule.parameters).map(({ id }) => id);
  if (conflictIds.every((id) => confirmedIds.includes(id))) return;
  throw createRefusal('schedule_conflict', `Journey ${journey.id} conflicts with ${conflictIds.join(', ')}`, {
    journey_ids: conflictIds,
  });
}
