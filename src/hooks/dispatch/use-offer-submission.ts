import { getOfferExpiry, type Journey } from '@landau/domain';

import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';
import { formatOfferResult } from '@/utils/text/dispatch';

import { useJourneyAction } from './use-journey-action';

export function useOfferSubmission(journey: Journey, driverIds: string[], lifetimeMs: number) {
  const { callFunction } = useRuntime();
  const { clock } = useServices();

  async function sendOffers(): Promise<string> {
    const response = await callFunction('offerJourney', {
      journey_id: journey.id,
      version: journey.version,
      driver_ids: driverIds,
      expires_at: getOfferExpiry(journey.pickup_time, clock.getTime(), lifetimeMs),
    });
    return formatOfferResult(response, driverIds.length);
  }

  return useJourneyAction(journey, sendOffers, { isResultKept: true });
}
