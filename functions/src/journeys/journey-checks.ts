import { isActionAllowed, SECOND_MS, type Journey, type JourneyAction, type Profile } from '@landau/domain';

import { createFieldRefusal, createRefusal } from '../callable/refusal';

/** Longer than a request can take to arrive before the app gives up on it. */
const MAX_CLOCK_ERROR_MS = 30 * SECOND_MS;

/** Refuses the times of a sender whose clock is wrong, so that it can correct them before any is stored. */
export function assertClockAccurate(sentAtMs: number | null, nowMs: number): void {
  if (sentAtMs === null || Math.abs(sentAtMs - nowMs) <= MAX_CLOCK_ERROR_MS) return;
  throw createFieldRefusal('sent_at', `Expected within ${MAX_CLOCK_ERROR_MS} ms of ${nowMs}, received ${sentAtMs}`);
}

export function assertVersion(journey: Journey, version: number): void {
  if (journey.version === version) return;
  throw createRefusal(
    'version_conflict',
    `Expected version ${journey.version} for journey ${journey.id}, received ${version}`,
    { status: journey.status, version: journey.version, driver_id: journey.driver_id },
  );
}

export function assertActionAllowed(journey: Journey, action: JourneyAction): void {
  if (isActionAllowed(action, journey.status)) return;
  throw createRefusal(
    'status_not_allowed',
    `Status ${journey.status} of journey ${journey.id} does not allow ${action}`,
  );
}

export function assertAssignee(journey: Journey, userId: string): void {
  if (journey.driver_id === userId) return;
  throw createRefusal('not_assignee', `User ${userId} is not the driver of journey ${journey.id}`);
}

export function assertDriverAuthorised(driverId: string, profile: Profile | undefined): void {
  if (!profile?.authorised) throw createRefusal('driver_not_authorised', `Driver ${driverId} is not authorised`);
}
