import { useNavigation } from '@react-navigation/native';

import { isRefusal } from '@/api-client/errors';
import { useServices } from '@/context/services-context';
import { getActionFailureText } from '@/utils/dispatch/dispatch-text';
import { showToast } from '@/utils/toast';

import { useRequest, type RequestState } from '../use-request';

/**
 * Runs `sendRequest`, which resolves to its success message, and then shows the journey's screen with any failure.
 * `error` holds only the refusals that the owner can resolve where they are.
 */
export function useJourneyAction<Args extends unknown[]>(
  journeyId: string,
  sendRequest: (...args: Args) => Promise<string>,
): RequestState<Args> {
  const navigation = useNavigation();
  const { haptics } = useServices();

  function showOutcome(failureText?: string): void {
    haptics.playFeedback(failureText ? 'warning' : 'success');
    if (navigation.isFocused()) navigation.navigate('DispatchJourney', { journeyId, failureText }, { pop: true });
    else if (failureText) showToast({ title: failureText });
  }

  return useRequest(async (...args: Args) => {
    try {
      showToast({ title: await sendRequest(...args) });
      showOutcome();
    } catch (error) {
      if (isRefusal(error, 'schedule_conflict') || isRefusal(error, 'driver_not_authorised')) throw error;
      showOutcome(getActionFailureText(error));
    }
  });
}
