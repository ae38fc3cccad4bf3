import { isActionAllowed, type Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { isRefusal } from '@/api-client/errors';
import { useOutgoingMessages } from '@/hooks/trip/use-message-thread';
import { usePassengerCall } from '@/hooks/trip/use-passenger-call';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import { isTripStartPending } from '@/services/trip/stage-state';
import { getErrorText } from '@/utils/text/error';

import { Button, ButtonRow } from '../common/button';
import { DisabledReason, ErrorHint, Hint } from '../common/hint';
import { CallDispatchButton } from '../common/call-dispatch-button';

function useContactStatus(journey: Journey): 'beforeStart' | 'offline' | 'startUnsent' | 'open' {
  const isOffline = useIsOffline();
  const isStartUnsent = useTripState((state) => isTripStartPending(state.stages, journey.id));

  if (!isActionAllowed('contact_passenger', journey.status)) return 'beforeStart';
  if (isOffline) return 'offline';
  return isStartUnsent ? 'startUnsent' : 'open';
}

/** Call and Message. `children` are further buttons for the same row. */
export function PassengerContact({ journey, children }: PropsWithChildren<{ journey: Journey }>) {
  const navigation = useNavigation();
  const contactStatus = useContactStatus(journey);
  const passengerCall = usePassengerCall(journey.id);
  const failedCount = useOutgoingMessages(journey.id).filter(({ status }) => status === 'failed').length;

  return (
    <>
      <ButtonRow>
        {isRefusal(passengerCall.error, 'not_configured') ? (
          <CallDispatchButton variant="soft" flexGrow={1} />
        ) : (
          <Button
            label={translate('trip.contact.call')}
            icon="call"
            variant="soft"
            size="compact"
            flexGrow={1}
            isDisabled={contactStatus !== 'open'}
            isPending={passengerCall.isPending}
            onPress={passengerCall.mutate}
          />
        )}
        <Button
          label={translate('trip.contact.message')}
          icon="chatbubble"
          variant="soft"
          size="compact"
          flexGrow={1}
          isDisabled={contactStatus === 'beforeStart' || contactStatus === 'startUnsent'}
          onPress={() => navigation.navigate('Messages', { journeyId: journey.id })}
        />
        {children}
      </ButtonRow>
      <DisabledReason text={contactStatus === 'open' ? null : translate(`trip.contact.${contactStatus}`)} />
      <ErrorHint text={getErrorText(passengerCall.error)} />
      {failedCount > 0 && (
        <Hint
          icon="alert-circle"
          color="error"
          text={translate('trip.contact.unsentMessages', { count: failedCount })}
        />
      )}
    </>
  );
}
