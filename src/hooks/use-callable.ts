import type { CallableName, CallableRequest } from '@landau/domain';

import { useRuntime } from '@/context/runtime-context';

import { useExclusiveMutation } from './use-exclusive-mutation';

/** The mutation that calls the Cloud Function `name` as the signed-in user. */
export function useCallable<Name extends CallableName>(name: Name) {
  const { callFunction } = useRuntime();
  return useExclusiveMutation((request: CallableRequest<Name>) => callFunction(name, request));
}
