import { RefusalSchema, type CallableName, type CallableRequest, type CallableResponse } from '@landau/domain';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import * as v from 'valibot';

import { ConnectionError, RefusalError } from './errors';
import type { FirebaseConnection } from './firebase-connection';
import { DEFAULT_TIMEOUT_MS, withTimeout } from './with-timeout';

/** Calls a Cloud Function. Rejects with a RefusalError or a ConnectionError, and with nothing else. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  options?: { timeoutMs?: number },
) => Promise<CallableResponse<Name>>;

function convertError(name: CallableName, error: unknown): Error {
  if (error instanceof ConnectionError) return error;
  // The SDK sends a request with no user when a token refresh fails, so `unauthenticated` is a temporary failure.
  if (error instanceof FunctionsError && v.is(RefusalSchema, error.details)) {
    if (error.details.reason !== 'unauthenticated') return new RefusalError(error.message, error.details);
  }
  return new ConnectionError(`${name}: ${String(error)}`, { cause: error });
}

/**
 * Returns a caller that sends requests only while `userId` is the signed-in user, so that one user's queued work is
 * never sent as another's. Pass null for the sign-in functions.
 */
export function createCaller({ auth, functions }: FirebaseConnection, userId: string | null): CallFunction {
  async function refreshIdToken(): Promise<void> {
    await auth.authStateReady();
    await auth.currentUser?.getIdToken();
  }

  return async <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
  ) => {
    try {
      // The SDK's timeout starts after its own token refresh, which would otherwise send the request arbitrarily late.
      await withTimeout(`${name}: token refresh`, refreshIdToken(), timeoutMs);
      if (userId !== null && auth.currentUser?.uid !== userId) {
        throw new ConnectionError(`${name}: expected user ${userId}, found ${auth.currentUser?.uid ?? 'none'}`);
      }
      const callable = httpsCallable<unknown, CallableResponse<Name>>(functions, name, { timeout: timeoutMs });
      return (await callable(request)).data;
    } catch (error) {
      throw convertError(name, error);
    }
  };
}
