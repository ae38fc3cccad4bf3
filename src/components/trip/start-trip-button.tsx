import type { Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLocationPermission } from '@/hooks/trip/use-location-permission';
import { useStartRefusalText } from '@/hooks/trip/use-start-refusal-text';
import { useStorageRequest } from '@/hooks/trip/use-storage-request';
import { useTrackingActions } from '@/hooks/trip/use-tracking-actions';
import { translate } from '@/locales/translate';
import { isTripStartPermitted } from '@/services/trip/location-problem';

import { Button } from '../common/button';
import { DisabledReason, ErrorHint } from '../common/hint';
import { PermissionRequestSheet, StartBlockedSheet } from './permission-sheets';

/** Opens the fitness declaration once foreground location is available. */
export function StartTripButton({ journey }: { journey: Journey }) {
  const navigation = useNavigation();
  const { refreshTracking, getPermission } = useTrackingActions();
  const permission = useLocationPermission();
  const refusalText = useStartRefusalText(journey);
  const [activeSheet, setActiveSheet] = useState<'request' | 'blocked' | null>(null);
  const closeSheet = () => setActiveSheet(null);

  function continueStart({ canPrompt }: { canPrompt: boolean }): void {
    const currentPermission = getPermission();
    if (isTripStartPermitted(currentPermission)) {
      closeSheet();
      navigation.navigate('Declaration', { journeyId: journey.id });
    } else {
      setActiveSheet(canPrompt && currentPermission?.foreground === 'requestable' ? 'request' : 'blocked');
    }
  }

  const startRequest = useStorageRequest(async () => {
    // Android's quick settings switch location on and off without taking the app out of the foreground.
    await refreshTracking();
    continueStart({ canPrompt: true });
  });

  return (
    <>
      <DisabledReason text={refusalText} />
      <ErrorHint text={startRequest.errorText} />
      <Button
        label={translate('trip.stage.actions.en_route_pickup')}
        isDisabled={refusalText !== null}
        onPress={startRequest.mutate}
      />
      {activeSheet === 'request' && (
        <PermissionRequestSheet
          scope="foreground"
          onAnswered={() => continueStart({ canPrompt: false })}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'blocked' && !isTripStartPermitted(permission) && (
        <StartBlockedSheet
          problem={permission?.isServiceEnabled ? 'denied' : 'service_disabled'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
