import type { Refusal, RefusalReason } from '@landau/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

/** Any other reason is a `failed-precondition`. */
const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  not_authorised: 'permission-denied',
  not_owner: 'permission-denied',
  not_assignee: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  attempts_exceeded: 'resource-exhausted',
  mail_unavailable: 'unavailable',
  email_in_use: 'already-exists',
};

/** `message` is for programmers. The app selects its own text by `reason`. */
export function createRefusal(reason: RefusalReason, message: string, details?: Omit<Refusal, 'reason'>): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason, ...details });
}

export function createFieldRefusal(field: string, message: string): HttpsError {
  return createRefusal('invalid_request', `${field}: ${message}`, { field });
}
