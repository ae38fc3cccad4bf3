import type { Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { isRefusal } from '@/api-client/errors';
import { useFormatter } from '@/context/formatter-context';
import { useServices } from '@/context/services-context';
import { getActionFailureText } from '@/utils/text/dispatch';
import { formatTimeAndPickup } from '@/utils/text/journey';
import { showToast } from '@/utils/toast';

import { useExclusiveMutation, type Mutation } from '../use-exclusive-mutation';

/**
 * Runs `sendRequest`, which resolves to its success message, and then shows the journey's screen with any failure.
 * The message is a toast, or with `isResultKept` stays on that screen, where no later toast can replace it.
 * `error` holds only the refusals that the owner can resolve where they are.
 */
export function useJourneyAction<Variables = void>(
  journey: Journey,
  sendRequest: (variables: Variables) => Promise<string>,
  { isResultKept = false } = {},
): Mutation<Variables, void> {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { haptics } = useServices();

  function showOutcome(tone: 'success' | 'warning', text: string): void {
    const failureText = tone === 'warning' ? text : undefined;
    const resultText = tone === 'success' && isResultKept ? text : undefined;
    const isFocused = navigation.isFocused();
    const isOnScreen = isFocused && (failureText ?? resultText) !== undefined;

    haptics.playFeedback(tone);
    if (isFocused) {
      navigation.navigate('DispatchJourney', { journeyId: journey.id, failureText, resultText }, { pop: true });
    }
    if (!isOnScreen) showToast({ title: text, body: formatTimeAndPickup(journey, formatter), tone });
  }

  return useExclusiveMutation(async (variables: Variables) => {
    try {
      showOutcome('success', await sendRequest(variables));
    } catch (error) {
      const isResolvable = isRefusal(error, 'schedule_conflict') || isRefusal(error, 'driver_not_authorised');
      if (isResolvable && navigation.isFocused()) throw error;
      showOutcome('warning', getActionFailureText(error));
    }
  });
}
