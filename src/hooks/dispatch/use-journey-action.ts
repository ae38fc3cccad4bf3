import { useNavigation } from '@react-navigation/native';

import { isRefusal } from '@/api-client/errors';
import { useServices } from '@/context/services-context';
import { getActionFailureText } from '@/utils/text/dispatch';
import { showToast } from '@/utils/toast';

import { useExclusiveMutation, type Mutation } from '../use-exclusive-mutation';

/**
 * Runs `sendRequest`, which resolves to its success message, and then shows the journey's screen with any failure.
 * `error` holds only the refusals that the owner can resolve where they are.
 */
export function useJourneyAction<Variables = void>(
  journeyId: string,
  sendRequest: (variables: Variables) => Promise<string>,
): Mutation<Variables, void> {
  const navigation = useNavigation();
  const { haptics } = useServices();

  function showOutcome(failureText?: string): void {
    haptics.playFeedback(failureText ? 'warning' : 'success');
    if (navigation.isFocused()) navigation.navigate('DispatchJourney', { journeyId, failureText }, { pop: true });
    else if (failureText) showToast({ title: failureText });
  }

  return useExclusiveMutation(async (variables: Variables) => {
    try {
      showToast({ title: await sendRequest(variables) });
      showOutcome();
    } catch (error) {
      if (isRefusal(error, 'schedule_conflict') || isRefusal(error, 'driver_not_authorised')) throw error;
      showOutcome(getActionFailureText(error));
    }
  });
}
