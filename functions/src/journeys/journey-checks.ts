import { isActionAllowed, type Journey, type JourneyAction, type Profile } from '@landau/domain';

import { createRefusal } from '../callable/refusal';

export function assertVersion(journey: Journey, version: number): void {
  if (journey.version === version) return;
  throw createRefusal(
    'version_conflict',
    `Expected version ${journey.version} for journey ${journey.id}, received ${version}`,
    { status: journey.status },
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
