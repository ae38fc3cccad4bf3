import type { Journey, JourneyContact, Offer } from '@landau/domain';

import type { LiveResult } from '@/api-client/listener-registry';
import {
  allPendingOffersQuery,
  createJourneyContactQuery,
  createJourneyNoticesQuery,
  createJourneyOffersQuery,
  openJourneysQuery,
} from '@/api-client/queries/dispatch';
import { createJourneyQuery } from '@/api-client/queries/journeys';
import { useRuntime } from '@/context/runtime-context';
import { buildDispatchEntry } from '@/utils/dispatch/dispatch-entries';
import { listNewestPerDriver } from '@/utils/dispatch/driver-documents';
import type { JourneyWithContact } from '@/utils/dispatch/journey-form';

import { useLiveQuery } from '../use-live-query';
import { useEntryContext } from './use-dispatch-entries';

/** Any journey, or null when it does not exist. The list's copy is used while it loads, and offline. */
export function useDispatchJourney(journeyId: string): LiveResult<Journey | null> {
  const { listeners } = useRuntime();
  const result = useLiveQuery(createJourneyQuery(journeyId));
  if (result.data !== undefined) return result;
  return { ...result, data: listeners.getData(openJourneysQuery)?.find((journey) => journey.id === journeyId) };
}

export function useJourneyContact(journeyId: string): LiveResult<JourneyContact | null> {
  return useLiveQuery(createJourneyContactQuery(journeyId));
}

export function useJourneyWithContact(journeyId: string): LiveResult<JourneyWithContact | null> {
  const journey = useDispatchJourney(journeyId);
  const contact = useJourneyContact(journeyId);
  const error = journey.error ?? contact.error;

  if (contact.data === undefined) return { error };
  return { data: journey.data && { ...journey.data, passenger_phone: contact.data?.passenger_phone ?? '' }, error };
}

/** Each driver's newest offer of a journey. The list's pending offers are used while the rest load, and offline. */
export function useJourneyOffers(journeyId: string): Offer[] | undefined {
  const { listeners } = useRuntime();
  const offers =
    useLiveQuery(createJourneyOffersQuery(journeyId)).data ??
    listeners.getData(allPendingOffersQuery)?.filter((offer) => offer.journey_id === journeyId);
  return offers && listNewestPerDriver(offers);
}

/** The offers of `journey`, and the alerts that follow from them and from its notices. */
export function useJourneyActivity(journey: Journey) {
  const offers = useJourneyOffers(journey.id);
  const unacknowledgedNotices = useLiveQuery(createJourneyNoticesQuery(journey.id)).data;
  const entry = buildDispatchEntry(journey, { offers, unacknowledgedNotices }, useEntryContext());
  // Until its offers have loaded, an offered journey would appear to need a driver.
  return offers ? { offers, entry } : { offers: [], entry: { ...entry, alerts: [] } };
}
