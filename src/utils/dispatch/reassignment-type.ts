import { isActiveStatus, type Journey } from '@landau/domain';

export type ReassignmentType = 'nobody' | 'otherDriver' | 'declineRequest' | 'undoStart';

/** What `reassignJourney` does when it names the current driver of `journey`, or null when it does nothing. */
export function getSameDriverAction(journey: Journey): 'declineRequest' | 'undoStart' | null {
  if (journey.reassignment_request) return 'declineRequest';
  return isActiveStatus(journey.status) ? 'undoStart' : null;
}
