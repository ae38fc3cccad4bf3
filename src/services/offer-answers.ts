import { SECOND_MS } from '@landau/domain';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallFunction } from '@/api-client/callables';
import { RefusalError } from '@/api-client/errors';

import type { Unsubscribe } from './platform';
import type { ServerClock } from './server-clock';
import { createStoredValue, getUserKey, type KeyValueStorage } from './storage';

/** The server refuses a request that arrives later than this after its tap. */
const ANSWER_VALIDITY_MS = 15 * SECOND_MS;
/** Covers the commit of a request that arrived just in time, and the error of the clock offset. */
const COMMIT_MARGIN_MS = 3 * SECOND_MS;
/** A request with this `valid_until` never writes, so its response only reports the state of the offer. */
const READ_ONLY_VALIDITY = 0;
const REQUEST_OPTIONS = { timeoutMs: 5 * SECOND_MS };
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
  { type: 'accepted'; journeyId: string } | { type: 'conflict' | 'declined' | 'unavailable' | 'open' };

/** Takes each accept or decline to an outcome that the server has confirmed, across lost responses and restarts. */
export interface OfferAnswers {
  store: StoreApi<{ pendingAnswers: PendingAnswer[] }>;
  load(): Promise<void>;
  /** Asks the server for the outcome of each loaded answer. It never applies one. */
  resume(): void;
  acceptOffer(offerId: string, confirmedConflictIds: string[]): void;
  declineOffer(offerId: string, reason: string | null): void;
  onOutcome(listener: (offerId: string, outcome: AnswerOutcome) => void): Unsubscribe;
  stop(): void;
}

interface Dependencies {
  userId: string;
  call: CallFunction;
  clock: ServerClock;
  storage: KeyValueStorage;
}

/** What the driver entered. It is not stored, and so is null after a restart. */
type AnswerFields = { confirmed_conflict_ids: string[] } | { reason: string | null } | null;

function getRefusalOutcome({ reason }: RefusalError): AnswerOutcome {
  if (reason === 'schedule_conflict') return { type: 'conflict' };
  return { type: reason === 'invalid_request' ? 'open' : 'unavailable' };
}

export function createOfferAnswers({ userId, call, clock, storage }: Dependencies): OfferAnswers {
  const store = createStore(() => ({ pendingAnswers: [] as PendingAnswer[] }));
  const storedAnswers = createStoredValue(storage, getUserKey(userId, 'offer-answers'), v.array(PendingAnswerSchema));
  const outcomeListeners = new Set<(offerId: string, outcome: AnswerOutcome) => void>();
  const retryTimeouts = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function setPendingAnswer(offerId: string, answer: PendingAnswer | null): Promise<void> {
    const otherAnswers = store.getState().pendingAnswers.filter((other) => other.offer_id !== offerId);
    const pendingAnswers = answer ? [...otherAnswers, answer] : otherAnswers;
    store.setState({ pendingAnswers });
    return storedAnswers.write(pendingAnswers).catch(console.error);
  }

  /** Resolves to null when there is no response. */
  async function sendAnswer(answer: PendingAnswer, fields: AnswerFields): Promise<AnswerOutcome | null> {
    const request = {
      ...fields,
      offer_id: answer.offer_id,
      valid_until: fields ? answer.valid_until : READ_ONLY_VALIDITY,
    };
    try {
      if (answer.action === 'decline') {
        await call('declineOffer', request, REQUEST_OPTIONS);
        return { type: 'declined' };
      }
      const response = await call('acceptOffer', request, REQUEST_OPTIONS);
      return { type: 'accepted', journeyId: response.journey_id };
    } catch (error) {
      return error instanceof RefusalError ? getRefusalOutcome(error) : null;
    }
  }

  async function resolveAnswer(answer: PendingAnswer, fields: AnswerFields): Promise<void> {
    const offerId = answer.offer_id;
    const canRequestStillCommit = clock.getTime() <= answer.valid_until + COMMIT_MARGIN_MS;
    const outcome = await sendAnswer(answer, fields);
    if (isStopped) return;

    if (outcome === null || (outcome.type === 'open' && canRequestStillCommit)) {
      void setPendingAnswer(offerId, { ...answer, phase: 'checking' });
      retryTimeouts.set(offerId, setTimeout(resolveAnswer, RETRY_DELAY_MS, answer, fields));
    } else {
      void setPendingAnswer(offerId, null);
      outcomeListeners.forEach((listener) => listener(offerId, outcome));
    }
  }

  async function startAnswer(offerId: string, action: PendingAnswer['action'], fields: AnswerFields): Promise<void> {
    if (store.getState().pendingAnswers.some((answer) => answer.offer_id === offerId)) return;
    const validUntilMs = clock.getTime() + ANSWER_VALIDITY_MS;
    const answer: PendingAnswer = { offer_id: offerId, action, valid_until: validUntilMs, phase: 'sending' };
    await setPendingAnswer(offerId, answer);
    await resolveAnswer(answer, fields);
  }

  return {
    store,
    load: () =>
      storedAnswers.read().then((answers = []) => {
        store.setState({ pendingAnswers: answers.map((answer) => ({ ...answer, phase: 'checking' })) });
      }, console.error),
    resume: () => store.getState().pendingAnswers.forEach((answer) => resolveAnswer(answer, null)),
    acceptOffer: (offerId, conflictIds) => void startAnswer(offerId, 'accept', { confirmed_conflict_ids: conflictIds }),
    declineOffer: (offerId, reason) => void startAnswer(offerId, 'decline', { reason }),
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
