import type { LocationFix } from '@/services/location-service';

import type { Services } from './create-services';

/** The body of the background location task. It runs with or without a React tree. */
export async function recordBackgroundFixes({ session, location }: Services, fixes: LocationFix[]): Promise<void> {
  const runtime = await session.getRuntime();
  await (runtime ? runtime.trip.recordFixes(fixes) : location.stopUpdates());
}
