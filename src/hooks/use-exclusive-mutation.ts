import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';

export type Mutation<Variables = void, Data = unknown> = UseMutationResult<Data, Error, Variables>;

/** A `useMutation` whose `mutate` does nothing while it is pending. Both taps of a double tap can precede a render. */
export function useExclusiveMutation<Variables = void, Data = unknown>(
  mutationFn: (variables: Variables) => Promise<Data>,
): Mutation<Variables, Data> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ mutationKey, mutationFn });

  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...mutateArguments);
    },
  };
}
