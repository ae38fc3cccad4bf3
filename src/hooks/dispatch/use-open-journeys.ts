import type { Journey } from '@landau/domain';

import type { LiveResult } from '@/api-client/listener-registry';
import { openJourneysQuery } from '@/api-client/queries/dispatch';

import { useLiveQuery } from '../use-live-query';

/** Every journey that is neither completed nor cancelled, earliest pickup first. */
export function useOpenJourneys(): LiveResult<Journey[]> {
  return useLiveQuery(openJourneysQuery);
}
