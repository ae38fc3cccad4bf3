import type { Journey } from '@landau/domain';

import { collections } from '../database/collections';
import { readDocument, type TransactionContext } from '../database/transactions';
import { assertConflictsConfirmed, assertDriverAuthorised } from '../journeys/journey-checks';
import { readSchedule } from '../journeys/journey-reads';

export async function assertDriverAvailable(
  context: TransactionContext,
  journey: Journey,
  driverId: string,
  confirmedConflictIds: string[],
): Promise<void> {
  const [profile, schedule] = await Promise.all([
    readDocument(context, collections.profiles.doc(driverId)),
    readSchedule(context, driverId),
  ]);
  assertDriverAuthorised(driverId, profile);
  assertConflictsConfirmed(journey, schedule, confirmedConflictIds);
}
