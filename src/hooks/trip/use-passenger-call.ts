import { useRuntime } from '@/context/runtime-context';
import { translate } from '@/locales/translate';

import { useExclusiveMutation, type Mutation } from '../use-exclusive-mutation';

/** The mutation's data is null once the dialler has opened, and otherwise says how to dial from another phone. */
export function usePassengerCall(journeyId: string): Mutation<void, string | null> {
  const { callFunction, linking } = useRuntime();

  return useExclusiveMutation(async () => {
    const { relay_number: phoneNumber, pin } = await callFunction('getRelayNumber', { journey_id: journeyId });
    // Each comma is a pause, after which the dialler sends the PIN as tones.
    return linking.openUrl(`tel:${phoneNumber},,${pin}`).then(
      () => null,
      () => translate('contact.dialWithPin', { phoneNumber, pin }),
    );
  });
}
