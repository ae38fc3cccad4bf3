import { translate } from '@/locales/translate';

import { useExclusiveMutation } from '../use-exclusive-mutation';

/** As `useExclusiveMutation`, for an action that can fail only by failing to read or write the phone's storage. */
export function useStorageRequest<Variables = void>(action: (variables: Variables) => Promise<unknown>) {
  const { mutate, isPending, error } = useExclusiveMutation(action);
  return { mutate, isPending, errorText: error === null ? null : translate('trip.storageError') };
}
