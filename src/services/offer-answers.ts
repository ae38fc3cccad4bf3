import { isOfferOpen, SECOND_MS, type Offer } from '@landau/domain';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api-client/api-client';
import type { CallFunction } from '@/api-client/callables';
import { isPermissionDenied, RefusalError } from '@/api-client/errors';
import { createJourneyQuery } from '@/api-client/queries/journeys';
import { createOfferQuery } from '@/api-client/queries/offers';

import type { Unsubscribe } from './platform';
import type { ServerClock } from './server-clock';
import { createStoredValue, getUserKey, type KeyValueStorage } from './storage';

/** The server refuses a request that arrives later than this after its tap. */
const ANSWER_VALIDITY_MS = 15 * SECOND_MS;
/** Covers the commit of a request that arrived just in time, and the error of the clock offset. */
const COMMIT_MARGIN_MS = 3 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = SECOND_MS;

const PendingAnswerSchema = v.object({
  offer_id: v.string(),
  action: v.picklist(['accept', 'decline']),
  valid_until: v.number(),
  /** `checking` follows a request that got no response. */
  phase: v.picklist(['sending', 'checking']),
});
export type PendingAnswer = v.InferOutput<typeof PendingAnswerSchema>;

export type AnswerOutcome =
  | { type: 'accepted'; journeyId: string }
  | { type: 'conflict'; journeyIds: string[] }
  | { type: 'declined' | 'unavailable' | 'open' };

/** Takes each accept or decline to an outcome that the server has confirmed, across lost responses and restarts. */
export interface OfferAnswers {
  store: StoreApi<{ pendingAnswers: PendingAnswer[] }>;
  load(): Promise<void>;
  /** Reads the outcome of each loaded answer from the server. It does not send them again. */
  resume(): void;
  acceptOffer(offerId: string, confirmedConflictIds: string[]): void;
  declineOffer(offerId: string, reason: string | null): void;
  onOutcome(listener: (offerId: string, outcome: AnswerOutcome) => void): Unsubscribe;
  stop(): void;
}

interface Dependencies {
  userId: string;
  api: ApiClient;
  call: CallFunction;
  clock: ServerClock;
  storage: KeyValueStorage;
}

type SendRequest = (validUntilMs: number) => Promise<AnswerOutcome>;

function getRefusalOutcome({ reason, details }: RefusalError): AnswerOutcome {
  if (reason === 'schedule_conflict') return { type: 'conflict', journeyIds: details.journey_ids ?? [] };
  return { type: reason === 'invalid_request' ? 'open' : 'unavailable' };
}

export function createOfferAnswers({ userId, api, call, clock, storage }: Dependencies): OfferAnswers {
  const store = createStore(() => ({ pendingAnswers: [] as PendingAnswer[] }));
  const storedAnswers = createStoredValue(storage, getUserKey(userId, 'offer-answers'), v.array(PendingAnswerSchema));
  const outcomeListeners = new Set<(offerId: string, outcome: AnswerOutcome) => void>();
  const retryTimeouts = new Map<string, ReturnType<typeof setTimeout>>();
  const requestOptions = { timeoutMs: REQUEST_TIMEOUT_MS };
  let isStopped = false;

  function setPendingAnswer(offerId: string, answer: PendingAnswer | null): Promise<void> {
    const otherAnswers = store.getState().pendingAnswers.filter((other) => other.offer_id !== offerId);
    const pendingAnswers = answer ? [...otherAnswers, answer] : otherAnswers;
    store.setState({ pendingAnswers });
    return storedAnswers.write(pendingAnswers).catch(console.error);
  }

  /** Dispatch can have cancelled or reassigned the journey since the accept. The rules deny reading a reassigned one. */
  async function fetchAcceptedOutcome(offer: Offer): Promise<AnswerOutcome> {
    const journey = await createJourneyQuery(offer.journey_id).fetchFromServer(api.getFirestore());
    const isStillAssigned = journey?.driver_id === userId && journey.status !== 'cancelled';
    return isStillAssigned ? { type: 'accepted', journeyId: journey.id } : { type: 'unavailable' };
  }

  /** Resolves to null while a request that is still in transit could change the offer. */
  async function fetchOutcome(answer: PendingAnswer): Promise<AnswerOutcome | null> {
    const isRequestExpired = clock.getTime() > answer.valid_until + COMMIT_MARGIN_MS;
    const offer = await createOfferQuery(answer.offer_id).fetchFromServer(api.getFirestore());
    if (offer?.state === 'accepted') return fetchAcceptedOutcome(offer);
    if (offer?.state === 'declined') return { type: 'declined' };
    if (offer?.state !== 'pending') return { type: 'unavailable' };
    if (!isRequestExpired) return null;
    return { type: isOfferOpen(offer, clock.getTime()) ? 'open' : 'unavailable' };
  }

  async function attemptResolution(answer: PendingAnswer, sendRequest?: SendRequest): Promise<AnswerOutcome | null> {
    try {
      const canSend = sendRequest && clock.getTime() < answer.valid_until;
      return await (canSend ? sendRequest(answer.valid_until) : fetchOutcome(answer));
    } catch (error) {
      if (error instanceof RefusalError) return getRefusalOutcome(error);
      return isPermissionDenied(error) ? { type: 'unavailable' } : null;
    }
  }

  async function resolveAnswer(answer: PendingAnswer, sendRequest?: SendRequest): Promise<void> {
    const outcome = await attemptResolution(answer, sendRequest);
    if (isStopped) return;

    const offerId = answer.offer_id;
    void setPendingAnswer(offerId, outcome ? null : { ...answer, phase: 'checking' });
    if (outcome) outcomeListeners.forEach((listener) => listener(offerId, outcome));
    else retryTimeouts.set(offerId, setTimeout(resolveAnswer, RETRY_DELAY_MS, answer, sendRequest));
  }

  async function startAnswer(
    offerId: string,
    action: PendingAnswer['action'],
    sendRequest: SendRequest,
  ): Promise<void> {
    if (store.getState().pendingAnswers.some((answer) => answer.offer_id === offerId)) return;
    const validUntilMs = clock.getTime() + ANSWER_VALIDITY_MS;
    const answer: PendingAnswer = { offer_id: offerId, action, valid_until: validUntilMs, phase: 'sending' };
    await setPendingAnswer(offerId, answer);
    await resolveAnswer(answer, sendRequest);
  }

  return {
    store,
    load: () =>
      storedAnswers.read().then((answers = []) => {
        store.setState({ pendingAnswers: answers.map((answer) => ({ ...answer, phase: 'checking' })) });
      }, console.error),
    resume: () => store.getState().pendingAnswers.forEach((answer) => resolveAnswer(answer)),
    acceptOffer(offerId, confirmedConflictIds) {
      void startAnswer(offerId, 'accept', async (validUntilMs) => {
        const request = { offer_id: offerId, confirmed_conflict_ids: confirmedConflictIds, valid_until: validUntilMs };
        const response = await call('acceptOffer', request, requestOptions);
        return { type: 'accepted', journeyId: response.journey_id };
      });
    },
    declineOffer(offerId, reason) {
      void startAnswer(offerId, 'decline', async (validUntilMs) => {
        await call('declineOffer', { offer_id: offerId, reason, valid_until: validUntilMs }, requestOptions);
        return { type: 'declined' };
      });
    },
    onOutcome(listener) {
      outcomeListeners.add(listener);
      return () => outcomeListeners.delete(listener);
    },
    stop() {
      isStopped = true;
      retryTimeouts.forEach((timeout) => clearTimeout(timeout));
    },
  };
}
