import { isActiveStatus } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/context/services-context';
import { useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useMessageThread } from '@/hooks/trip/use-message-thread';
import { useNewItems } from '@/hooks/use-new-items';
import { translate } from '@/locales/translate';
import { showToast } from '@/utils/toast';

import { useOpenTarget } from '@/hooks/alerts/use-open-target';

function ThreadListener({ journeyId }: { journeyId: string }) {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();

  useNewItems(
    useMessageThread(journeyId).messages,
    ({ id }) => id,
    (newMessages) => {
      const reply = newMessages.filter((message) => message.sender === 'passenger').at(-1);
      const isThreadOpen = navigation.getState()?.routes.at(-1)?.name === 'Messages';
      if (!reply || isThreadOpen) return;
      haptics.playFeedback('success');
      showToast({
        title: translate('trip.messages.arrived'),
        body: reply.body,
        onPress: () => openTarget({ type: 'message', journey_id: journeyId }),
      });
    },
  );
  return null;
}

/** Gives a toast for each reply from the passenger of the running trip. It renders nothing. */
export function MessageAlerts() {
  const activeJourney = useSchedule().find((journey) => isActiveStatus(journey.status));
  return activeJourney ? <ThreadListener journeyId={activeJourney.id} /> : null;
}
