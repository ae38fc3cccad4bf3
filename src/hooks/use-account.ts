import type { OperatorSettings, Profile } from '@landau/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LiveQuery } from '@/api-client/live-query';
import { createProfileQuery, operatorQuery } from '@/api-client/queries/account';
import { useRuntime } from '@/context/runtime-context';

import { useLiveQuery } from './use-live-query';

/** Reads a document that the session loads before it opens. If it is deleted, the data from the mount is returned. */
function useRequiredDocument<Item>(query: LiveQuery<Item | null>): Item {
  const { data } = useLiveQuery(query);
  const [initialData] = useState(data);
  const document = data ?? initialData;
  if (!document) throw new Error(`useRequiredDocument: ${query.key} is not loaded`);
  return document;
}

/** The signed-in user's profile, including preferences that the server has yet to confirm. */
export function useProfile(): Profile {
  const { userId, pendingWrites } = useRuntime();
  const profile = useRequiredDocument(createProfileQuery(userId));
  const pendingPreferences = useStore(pendingWrites.store, (state) => state.preferences);
  return useMemo(() => ({ ...profile, ...pendingPreferences }), [profile, pendingPreferences]);
}

export function useOperator(): OperatorSettings {
  return useRequiredDocument(operatorQuery);
}
