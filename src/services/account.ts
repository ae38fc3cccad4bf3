import { withTimeout } from '@/api-client/with-timeout';

import type { UserContext } from './user-context';

/**
 * Resolves to whether the user is authorised, once the profile and the operator's settings are in the query cache.
 * It waits for their listeners because a single read fails with "client is offline" when the stream drops only once.
 */
export function waitForAccount({ listeners, queries }: UserContext): Promise<boolean> {
  const isAuthorised = new Promise<boolean>((resolve) => {
    function checkAccount(): void {
      const profile = listeners.getData(queries.profile);
      if (profile?.authorised && listeners.getData(queries.operator)) resolve(true);
    }
    listeners.retainListener(queries.profile, (profile) => (profile?.authorised ? checkAccount() : resolve(false)));
    listeners.retainListener(queries.operator, checkAccount);
    checkAccount();
  });
  return withTimeout('waitForAccount', isAuthorised);
}
