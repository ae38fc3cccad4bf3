import { translate } from '@/locales/translate';

import { useRequest } from '../use-request';

/** As `useRequest`, for an action that can fail only by failing to read or write the phone's storage. */
export function useStorageRequest<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { run, isPending, error } = useRequest(action);
  return { run, isPending, errorText: error === null ? null : translate('trip.storageError') };
}
