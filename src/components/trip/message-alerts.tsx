import { getFirstName, isActiveStatus, type Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/context/services-context';
import { useOpenTarget } from '@/hooks/alerts/use-open-target';
import { useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useOutboxReconciliation, useOutgoingMessages } from '@/hooks/trip/use-message-outbox';
import { useUnreadMessages } from '@/hooks/trip/use-message-thread';
import { useNewItems } from '@/hooks/use-new-items';
import { useSubjectToast } from '@/hooks/use-toast';
import { translate } from '@/locales/translate';

function ReplyListener({ journey }: { journey: Journey }) {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const showSubjectToast = useSubjectToast();

  useNewItems(
    useUnreadMessages(journey),
    ({ id }) => id,
    (replies) => {
      if (navigation.getState()?.routes.at(-1)?.name === 'Messages') return;
      haptics.playFeedback('success');
      showSubjectToast([`thread/${journey.id}`], {
        title: translate('contact.messages.arrived', { name: getFirstName(journey.passenger_name) }),
        body: replies.at(-1)?.body,
        onPress: () => openTarget({ type: 'message', journey_id: journey.id }),
      });
    },
  );
  return null;
}

function OutboxListener({ journeyId }: { journeyId: string }) {
  useOutboxReconciliation(journeyId);
  return null;
}

/** Listens to the running trip's thread, for a toast on each reply, and to each thread with outgoing messages. */
export function MessageAlerts() {
  const activeJourney = useSchedule().find((journey) => isActiveStatus(journey.status));
  const outboxJourneyIds = new Set(useOutgoingMessages().map((message) => message.journey_id));

  return (
    <>
      {activeJourney && <ReplyListener journey={activeJourney} />}
      {[...outboxJourneyIds].map((journeyId) => (
        <OutboxListener key={journeyId} journeyId={journeyId} />
      ))}
    </>
  );
}
