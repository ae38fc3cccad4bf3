import type { Refusal, RefusalReason } from '@landau/domain';

/** The server received the request, refused it and wrote nothing. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;
  readonly details: Refusal;

  constructor(message: string, details: Refusal) {
    super(message);
    this.name = 'RefusalError';
    this.reason = details.reason;
    this.details = details;
  }
}

/** The request got no definite response. It may have been applied, and it can be repeated. */
export class ConnectionError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ConnectionError';
  }
}

export function isRefusal(error: unknown, reason: RefusalReason): error is RefusalError {
  return error instanceof RefusalError && error.reason === reason;
}

/** The security rules rejected a Firestore read or write. */
export function isPermissionDenied(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'permission-denied';
}

/** A failed connection and a lost authorisation are ordinary, and the app shows both in its own way. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ConnectionError) && !isRefusal(error, 'not_authorised')) console.error(error);
}
