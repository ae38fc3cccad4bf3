import { OfferSchema, SECOND_MS, type Offer } from '@landau/domain';
import * as v from 'valibot';

import { ConnectionError } from '@/api-client/errors';
import {
  ANSWER_ACTIONS,
  ANSWER_OUTCOMES,
  fetchAnswerOutcome,
  sendAnswer,
  type AnswerOutcome,
  type AnswerRequest,
  type AnswerResponse,
} from '@/api-client/offer-answers';
import { createRetryingTask } from '@/api-client/retry';

import { createPersistedStore } from './persisted-store';
import type { UserContext } from './user-context';

/** The server refuses a request that arrives later than this after its tap. */
const ANSWER_VALIDITY_MS = 15 * SECOND_MS;
/** Covers the commit of a request that arrived just in time, and the error of the clock offset. */
const COMMIT_MARGIN_MS = 3 * SECOND_MS;

const OfferAnswerSchema = v.object({
  offer_id: v.string(),
  action: v.picklist(ANSWER_ACTIONS),
  valid_until: v.number(),
  /** `checking` follows a request that got no response. */
  phase: v.picklist(['sending', 'checking', ...ANSWER_OUTCOMES]),
  /** Names the journey after the offer has left the driver's list. */
  offer: v.optional(OfferSchema),
  decline_reason: v.nullish(v.string()),
  conflict_ids: v.optional(v.array(v.string())),
  is_seen: v.optional(v.boolean()),
});
export type OfferAnswer = v.InferOutput<typeof OfferAnswerSchema>;
export type AnswerInput = Pick<AnswerRequest, 'action' | 'reason' | 'confirmed_conflict_ids'>;

/** An answer whose outcome is known. */
export type AnswerResult = OfferAnswer & { phase: AnswerOutcome };

export function isAnswerResult(answer: OfferAnswer): answer is AnswerResult {
  return answer.phase !== 'sending' && answer.phase !== 'checking';
}

/** The response to an answer can arrive before the snapshot that closes its offer. */
export function isOfferClosedByAnswer(answer: OfferAnswer | undefined): boolean {
  return answer?.phase === 'accepted' || answer?.phase === 'declined' || answer?.phase === 'unavailable';
}

/** Takes each accept or decline to an outcome that the server has confirmed, across lost responses and restarts. */
export function createOfferAnswers(context: UserContext) {
  const { callFunction, clock, lifecycle, signal } = context;
  const store = createPersistedStore(context, 'offer-answers', v.array(OfferAnswerSchema), []);
  const tasksByOfferId = new Map<string, () => Promise<void>>();

  const findAnswer = (offerId: string) => store.getState().find(({ offer_id }) => offer_id === offerId);
  const updateAnswer = (offerId: string, changes: Partial<OfferAnswer>) =>
    store.updateState((answers) =>
      answers.map((answer) => (answer.offer_id === offerId ? { ...answer, ...changes } : answer)),
    );

  /** Repeats `requestOutcome` until the outcome of `answer` is certain, and stores that outcome. */
  function resolveAnswer({ offer_id, valid_until }: OfferAnswer, requestOutcome: () => Promise<AnswerResponse>) {
    const runTask = createRetryingTask(async () => {
      if (tasksByOfferId.get(offer_id) !== runTask) return;
      const canRequestStillCommit = clock.getTime() <= valid_until + COMMIT_MARGIN_MS;
      // The outcome can no longer change, so reading it waits for the return to the foreground.
      if (!canRequestStillCommit && !lifecycle.isInForeground()) return;
      try {
        const { outcome, conflictIds } = await requestOutcome();
        if (outcome === 'open' && canRequestStillCommit) {
          throw new ConnectionError(`An earlier request for offer ${offer_id} can commit until ${valid_until}`);
        }
        tasksByOfferId.delete(offer_id);
        await updateAnswer(offer_id, { phase: outcome, conflict_ids: conflictIds });
      } catch (error) {
        if (findAnswer(offer_id)?.phase === 'sending') await updateAnswer(offer_id, { phase: 'checking' });
        throw error;
      }
    }, signal);
    tasksByOfferId.set(offer_id, runTask);
    void runTask();
  }

  /** Resolves once the answer is stored. Its outcome appears in `store`. */
  async function answerOffer(offer: Offer, input: AnswerInput): Promise<void> {
    const previousAnswer = findAnswer(offer.id);
    if (previousAnswer && !isAnswerResult(previousAnswer)) return;

    const nowMs = clock.getTime();
    const identity = { offer_id: offer.id, action: input.action, valid_until: nowMs + ANSWER_VALIDITY_MS };
    const answer: OfferAnswer = { ...identity, phase: 'sending', offer, decline_reason: input.reason };
    // A seen answer stays until its offer expires, so that declining again can reuse the reason.
    const isRetained = (other: OfferAnswer) => !other.is_seen || (other.offer?.expires_at ?? 0) > nowMs;
    const write = store.updateState((answers) => [
      ...answers.filter((other) => other.offer_id !== offer.id && isRetained(other)),
      answer,
    ]);
    const request = { ...input, ...identity, journey_id: offer.journey_id };
    resolveAnswer(answer, () => write.then(() => sendAnswer(callFunction, request)));
    await write;
  }

  /** Asks at once for each unknown outcome. An answer from before a restart is only read, never applied. */
  function checkAnswers(): void {
    for (const answer of store.getState().filter((answer) => !isAnswerResult(answer))) {
      const runTask = tasksByOfferId.get(answer.offer_id);
      if (runTask) void runTask();
      else resolveAnswer(answer, () => fetchAnswerOutcome(callFunction, answer));
    }
  }

  return {
    store,
    answerOffer,
    checkAnswers,
    markResultSeen(offerId: string): void {
      const answer = findAnswer(offerId);
      if (answer && isAnswerResult(answer) && !answer.is_seen) void updateAnswer(offerId, { is_seen: true });
    },
    removeSeenAnswers: () => store.updateState((answers) => answers.filter(({ is_seen }) => !is_seen)),
  };
}
