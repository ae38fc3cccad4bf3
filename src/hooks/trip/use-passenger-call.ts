import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { showToast } from '@/utils/toast';

import { useExclusiveMutation } from '../use-exclusive-mutation';

export function usePassengerCall(journeyId: string) {
  const { callFunction } = useRuntime();
  const { linking } = useServices();

  return useExclusiveMutation(async () => {
    const { relay_number: phoneNumber, pin } = await callFunction('getRelayNumber', { journey_id: journeyId });
    // Each comma is a pause, after which the dialler sends the PIN as tones.
    await linking.openUrl(`tel:${phoneNumber},,${pin}`).catch(() => {
      showToast({
        title: translate('common.cannotCall'),
        body: translate('trip.contact.dialWithPin', { phoneNumber, pin }),
      });
    });
  });
}
