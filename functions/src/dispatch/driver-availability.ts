import type { Journey } from '@landau/domain';

import { collections } from '../database/collections';
import { readDocument, type TransactionContext } from '../database/transactions';
import { assertConflictsConfirmed, readDriverSchedule } from '../journeys/driver-schedule';
import { assertDriverAuthorised } from '../journeys/journey-checks';

export async function assertDriverAvailable(
  context: TransactionContext,
  journey: Journey,
  driverId: string,
  confirmedConflictIds: string[],
): Promise<void> {
  const [profile, schedule] = await Promise.all([
    readDocument(context, collections.profiles.doc(driverId)),
    readDriverSchedule(context, driverId),
  ]);
  assertDriverAuthorised(driverId, profile);
  // A reassignment undoes the start of a running trip.
  assertConflictsConfirmed({ ...journey, status: 'assigned' }, schedule, confirmedConflictIds);
}
