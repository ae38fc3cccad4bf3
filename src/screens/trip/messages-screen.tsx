import { isActionAllowed } from '@landau/domain';

import { Screen } from '@/components/common/screen';
import { MessageComposer } from '@/components/trip/message-composer';
import { MessageThread } from '@/components/trip/message-thread';
import { MissingJourney } from '@/components/trip/missing-journey';
import { UnsentMessagesLine } from '@/components/trip/unsent-messages-line';
import { useJourney } from '@/hooks/trip/use-journey';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

export function MessagesScreen({ route }: RootScreenProps<'Messages'>) {
  const { journeyId } = route.params;
  const result = useJourney(journeyId);
  const { journey } = result;

  return (
    <Screen title={translate('contact.messages.title')} headerControl={!journey && <UnsentMessagesLine />}>
      {journey ? <MessageThread journey={journey} /> : <MissingJourney journeyId={journeyId} result={result} />}
      {journey && isActionAllowed('contact_passenger', journey.status) && <MessageComposer journey={journey} />}
    </Screen>
  );
}
