import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/context/services-context';
import { useAnswerOutcomeListener } from '@/hooks/jobs/use-offer-answers';
import { translate } from '@/locales/translate';
import { showToast } from '@/utils/toast';

import { useOpenTarget } from './use-open-target';

/** Tells the driver the outcome of each accept or decline, whichever screen is open when it becomes known. */
export function useAnswerAlerts(): void {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();

  useAnswerOutcomeListener((offerId, outcome) => {
    if (outcome.type === 'declined') return showToast({ title: translate('jobs.offer.declined') });
    haptics.playFeedback(outcome.type === 'accepted' ? 'success' : 'warning');
    if (outcome.type === 'accepted') {
      return showToast({
        title: translate('jobs.offer.accepted'),
        body: translate('jobs.offer.acceptedHelp'),
        onPress: () => openTarget({ type: 'journey', journey_id: outcome.journeyId }),
      });
    }

    // The offer's own screen stays open for the remaining outcomes, and shows them itself.
    const routeParams = navigation.getState()?.routes.at(-1)?.params;
    if (routeParams && 'offerId' in routeParams && routeParams.offerId === offerId) return;
    showToast({
      title: translate(`jobs.offer.lateOutcomes.${outcome.type}`),
      body: translate('jobs.offer.tapToView'),
      onPress: () => openTarget({ type: 'offer', offer_id: offerId }),
    });
  });
}
