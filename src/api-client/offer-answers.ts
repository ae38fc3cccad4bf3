import { SECOND_MS, type CallableRequest } from '@landau/domain';

import type { CallFunction } from './callables';
import { isRefusal } from './errors';

const REQUEST_OPTIONS = { timeoutMs: 5 * SECOND_MS };

export const ANSWER_ACTIONS = ['accept', 'decline'] as const;

/** `open`: the answer had no effect, and the offer can be answered again. `invalid`: the request was malformed. */
export const ANSWER_OUTCOMES = ['accepted', 'declined', 'conflict', 'unavailable', 'open', 'invalid'] as const;
export type AnswerOutcome = (typeof ANSWER_OUTCOMES)[number];

export type AnswerRequest = CallableRequest<'acceptOffer'> &
  CallableRequest<'declineOffer'> & { action: (typeof ANSWER_ACTIONS)[number] };

export interface AnswerResponse {
  outcome: AnswerOutcome;
  /** With `conflict`: the journeys that the driver has to confirm. */
  conflictIds?: string[];
}

/** Accepts or declines an offer. Rejects when the outcome is not known. */
export async function sendAnswer(
  callFunction: CallFunction,
  { action, ...request }: AnswerRequest,
): Promise<AnswerResponse> {
  try {
    await callFunction(`${action}Offer`, request, REQUEST_OPTIONS);
    return { outcome: action === 'accept' ? 'accepted' : 'declined' };
  } catch (error) {
    if (isRefusal(error, 'schedule_conflict')) return { outcome: 'conflict', conflictIds: error.details.journey_ids };
    if (isRefusal(error, 'offer_unavailable') || isRefusal(error, 'not_found')) return { outcome: 'unavailable' };
    if (!isRefusal(error, 'invalid_request')) throw error;
    return { outcome: error.details.field === 'valid_until' ? 'open' : 'invalid' };
  }
}

/** Asks what became of an earlier answer. The server never applies a request whose `valid_until` has passed. */
export function fetchAnswerOutcome(
  callFunction: CallFunction,
  { action, offer_id }: Pick<AnswerRequest, 'action' | 'offer_id'>,
): Promise<AnswerResponse> {
  return sendAnswer(callFunction, { action, offer_id, valid_until: 0 });
}
