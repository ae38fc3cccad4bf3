import { getFirstName, isActionAllowed, type Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { isRefusal } from '@/api-client/errors';
import { useOutgoingMessages } from '@/hooks/trip/use-message-thread';
import { usePassengerCall } from '@/hooks/trip/use-passenger-call';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { useIsOffline } from '@/hooks/use-is-offline';
import { translate } from '@/locales/translate';
import { isTripStartPending } from '@/services/trip/stage-state';
import { getErrorText } from '@/utils/error-text';

import { Button, ButtonRow } from '../common/button';
import { Card } from '../common/card';
import { ErrorHint, Hint } from '../common/hint';
import { IconDisc } from '../common/icon';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';
import { CallDispatchButton } from '../common/call-dispatch-button';

function useContactStatus(journey: Journey): 'beforeStart' | 'offline' | 'startUnsent' | 'open' {
  const isOffline = useIsOffline();
  const isStartUnsent = useTripState((state) => isTripStartPending(state.stages, journey.id));

  if (!isActionAllowed('contact_passenger', journey.status)) return 'beforeStart';
  if (isOffline) return 'offline';
  return isStartUnsent ? 'startUnsent' : 'open';
}

export function PassengerCard({ journey }: { journey: Journey }) {
  const navigation = useNavigation();
  const contactStatus = useContactStatus(journey);
  const passengerCall = usePassengerCall(journey.id);
  const failedCount = useOutgoingMessages(journey.id).filter(({ status }) => status === 'failed').length;

  return (
    <Card>
      <Row accessible>
        <IconDisc name="person" />
        <RowContent>
          <Text weight="medium">{getFirstName(journey.passenger_name)}</Text>
          <Text variant="small" color="secondaryText">
            {translate(`trip.contact.${contactStatus}`)}
          </Text>
        </RowContent>
      </Row>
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
            onPress={passengerCall.run}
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
      </ButtonRow>
      <ErrorHint text={getErrorText(passengerCall.error)} />
      {failedCount > 0 && (
        <Hint
          icon="alert-circle"
          color="error"
          text={translate('trip.contact.unsentMessages', { count: failedCount })}
        />
      )}
    </Card>
  );
}
