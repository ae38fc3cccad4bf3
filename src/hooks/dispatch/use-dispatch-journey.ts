import { isOfferOpen, listDispatchAlerts, type Journey } from '@landau/domain';

import type { LiveResult } from '@/api-client/listener-registry';
import {
  createJourneyContactQuery,
  createJourneyNoticesQuery,
  createJourneyOffersQuery,
  openJourneysQuery,
} from '@/api-client/queries/dispatch';
import { createJourneyQuery } from '@/api-client/queries/journeys';
import { useRuntime } from '@/context/runtime-context';
import { listNewestPerDriver } from '@/utils/dispatch/driver-documents';
import type { JourneyWithContact } from '@/utils/dispatch/journey-form';

import { useLiveQuery } from '../use-live-query';
import { useDispatchTime } from './use-dispatch-time';

/** Any journey, or null when it does not exist. The list's copy is used while it loads, and offline. */
export function useDispatchJourney(journeyId: string): LiveResult<Journey | null> {
  const { listeners } = useRuntime();
  const result = useLiveQuery(createJourneyQuery(journeyId));
  if (result.data !== undefined) return result;
  return { ...result, data: listeners.getData(openJourneysQuery)?.find((journey) => journey.id === journeyId) };
}

export function useJourneyWithContact(journeyId: string): LiveResult<JourneyWithContact | null> {
  const journey = useDispatchJourney(journeyId);
  const contact = useLiveQuery(createJourneyContactQuery(journeyId));
  const error = journey.error ?? contact.error;

  if (contact.data === undefined) return { error };
  return { data: journey.data && { ...journey.data, passenger_phone: contact.data?.passenger_phone ?? '' }, error };
}

/** Each driver's newest offer of `journey`, its unacknowledged notices, and the alerts that follow from them. */
export function useJourneyActivity(journey: Journey) {
  const nowMs = useDispatchTime();
  const offers = useLiveQuery(createJourneyOffersQuery(journey.id)).data;
  const notices = useLiveQuery(createJourneyNoticesQuery(journey.id)).data ?? [];
  // While the offers load, assuming one avoids a false "Needs a driver".
  const hasOpenOffer = offers?.some((offer) => isOfferOpen(offer, nowMs)) ?? journey.status === 'offered';

  return {
    offers: listNewestPerDriver(offers ?? []),
    notices,
    hasOpenOffer,
    alerts: listDispatchAlerts(journey, { hasOpenOffer, hasUnacknowledgedNotice: notices.length > 0 }, nowMs),
  };
}
