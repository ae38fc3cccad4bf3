import { isActionAllowed, type Journey } from '@landau/domain';
import type { PropsWithChildren } from 'react';

import { isRefusal } from '@/api-client/errors';
import { useOutgoingMessages } from '@/hooks/trip/use-message-outbox';
import { usePassengerCall } from '@/hooks/trip/use-passenger-call';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import { isTripStartPending } from '@/services/trip/stage-state';
import { getErrorText } from '@/utils/text/error';
import { formatFailedMessageCount } from '@/utils/text/message';

import { Button, ButtonRow } from '../common/button';
import { CallDispatchButton } from '../common/call-dispatch-button';
import { DisabledReason, ErrorHint, Hint } from '../common/hint';
import { LiveMessageButton, MessageButton } from './message-button';

function useContactStatus(journey: Journey): 'beforeStart' | 'offline' | 'startUnsent' | 'open' {
  const isOffline = useIsOffline();
  const isStartUnsent = useTripState((state) => isTripStartPending(state.stages, journey.id));

  if (!isActionAllowed('contact_passenger', journey.status)) return 'beforeStart';
  if (isOffline) return 'offline';
  return isStartUnsent ? 'startUnsent' : 'open';
}

/** Call and Message. `children` are further buttons for the same row. */
export function PassengerContact({ journey, children }: PropsWithChildren<{ journey: Journey }>) {
  const contactStatus = useContactStatus(journey);
  const passengerCall = usePassengerCall(journey.id);
  const failedMessages = useOutgoingMessages().filter(
    ({ journey_id, status }) => journey_id === journey.id && status === 'failed',
  );

  return (
    <>
      <ButtonRow>
        {isRefusal(passengerCall.error, 'not_configured') ? (
          <CallDispatchButton variant="soft" flexGrow={1} />
        ) : (
          <Button
            label={translate('contact.call')}
            icon="call"
            variant="soft"
            size="compact"
            flexGrow={1}
            isDisabled={contactStatus !== 'open'}
            isPending={passengerCall.isPending}
            onPress={passengerCall.mutate}
          />
        )}
        {contactStatus === 'beforeStart' ? (
          <MessageButton journey={journey} isDisabled />
        ) : (
          <LiveMessageButton journey={journey} isDisabled={contactStatus === 'startUnsent'} />
        )}
        {children}
      </ButtonRow>
      <DisabledReason text={contactStatus === 'open' ? null : translate(`contact.${contactStatus}`)} />
      <ErrorHint text={getErrorText(passengerCall.error) ?? passengerCall.data} />
      {failedMessages.length > 0 && (
        <Hint icon="alert-circle" color="error" text={formatFailedMessageCount(failedMessages)} />
      )}
    </>
  );
}
