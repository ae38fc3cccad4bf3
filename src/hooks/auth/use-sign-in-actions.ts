import { CODE_RESEND_INTERVAL_MS } from '@landau/domain';
import { useRef } from 'react';

import { isRefusal } from '@/api-client/errors';
import { useServices } from '@/context/services-context';

export function useSignInActions() {
  const { api, clock, session } = useServices();
  const callFunction = api.createCaller(null);
  // A code works once. Its token is kept, so that a retry after a later failure does not need a new code.
  const verifiedCodeRef = useRef<{ code: string; token: string }>(null);

  return {
    /** A rate limit is not a failure: it means that a code has been sent, which the user can still enter. */
    async requestCode(email: string): Promise<{ isSent: boolean; resendTimeMs: number }> {
      try {
        await callFunction('requestCode', { email });
        return { isSent: true, resendTimeMs: clock.getTime() + CODE_RESEND_INTERVAL_MS };
      } catch (error) {
        if (!isRefusal(error, 'rate_limited')) throw error;
        return { isSent: false, resendTimeMs: clock.getTime() + (error.details.retry_after_ms ?? 0) };
      }
    },

    async signIn(email: string, code: string): Promise<{ isAuthorised: boolean }> {
      if (verifiedCodeRef.current?.code !== code) {
        const { token } = await callFunction('verifyCode', { email, code });
        verifiedCodeRef.current = { code, token };
      }
      await session.signIn(verifiedCodeRef.current.token);
      return { isAuthorised: session.store.getState().status === 'signed_in' };
    },
  };
}
