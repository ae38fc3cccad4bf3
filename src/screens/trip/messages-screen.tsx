import { getFirstName, isActionAllowed, type Journey } from '@landau/domain';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { CallDispatchButton } from '@/components/common/call-dispatch-button';
import { MessageComposer } from '@/components/trip/message-composer';
import { MessageThread } from '@/components/trip/message-thread';
import { MissingJourney } from '@/components/trip/missing-journey';
import { useJourney } from '@/hooks/trip/use-journey';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

function Conversation({ journey }: { journey: Journey }) {
  const passengerName = getFirstName(journey.passenger_name);

  if (!isActionAllowed('contact_passenger', journey.status)) {
    return (
      <ScrollContent>
        <EmptyState
          icon="chatbubbles-outline"
          title={translate('trip.messages.closed')}
          body={translate('trip.messages.closedHelp')}
        >
          <CallDispatchButton />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <MessageThread journeyId={journey.id} passengerName={passengerName} />
      <MessageComposer journeyId={journey.id} passengerName={passengerName} />
    </>
  );
}

export function MessagesScreen({ route }: RootScreenProps<'Messages'>) {
  const { journeyId } = route.params;
  const result = useJourney(journeyId);

  return (
    <Screen title={translate('trip.messages.title')}>
      {result.journey ? (
        <Conversation journey={result.journey} />
      ) : (
        <MissingJourney journeyId={journeyId} result={result} />
      )}
    </Screen>
  );
}
