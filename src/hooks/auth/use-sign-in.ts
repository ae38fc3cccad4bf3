import { CODE_RESEND_INTERVAL_MS } from '@landau/domain';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { useStore } from 'zustand';

import { isRefusal } from '@/api-client/errors';
import { useServices } from '@/context/services-context';

import { useExclusiveMutation } from '../use-exclusive-mutation';

/** True when the last session ended, or never opened, because its profile is not authorised. */
export function useIsUnauthorised(): boolean {
  return useStore(useServices().session.store, ({ status }) => status === 'not_authorised');
}

/** A rate limit is a result and not an error, because the user can still enter the previous code. */
export function useCodeRequest() {
  const { api, clock } = useServices();

  return useExclusiveMutation(async (email: string) => {
    try {
      await api.createCaller(null)('requestCode', { email });
      return { email, isRateLimited: false, resendTimeMs: clock.getTime() + CODE_RESEND_INTERVAL_MS };
    } catch (error) {
      if (!isRefusal(error, 'rate_limited')) throw error;
      return { email, isRateLimited: true, resendTimeMs: clock.getTime() + (error.details.retry_after_ms ?? 0) };
    }
  });
}

/** Verifies a code and opens the session. */
export function useSignIn(email: string) {
  const { api, session } = useServices();
  // Every call has the same `request_id`, so the code still works after a lost response or a failure of a later step.
  const [requestId] = useState(() => nanoid());

  return useExclusiveMutation(async (code: string) => {
    const { token } = await api.createCaller(null)('verifyCode', { email, code, request_id: requestId });
    await session.signIn(token);
    return { isAuthorised: session.store.getState().status === 'signed_in' };
  });
}
