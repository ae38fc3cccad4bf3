import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { useUnsentWork } from '@/hooks/trip/use-unsent-work';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';
import { listRunningJourneyIds } from '@/services/trip/stage-state';

import { Button } from '../common/button';
import { Hint } from '../common/hint';
import { Sheet } from '../common/sheet';

/** Asks for confirmation while a trip is running or its updates are unsent. The question stays until it is answered. */
export function SignOutButton() {
  const signOut = useExclusiveMutation(useServices().session.signOut);
  const hasRunningTrip = useTripState(
    ({ stages }) => stages.activeTrip !== null || listRunningJourneyIds(stages).length > 0,
  );
  const { stageCount, pointCount, messageCount } = useUnsentWork();
  const queueStatus = stageCount + pointCount + messageCount > 0 ? 'unsent' : 'sent';
  const workStatus = hasRunningTrip ? 'running' : queueStatus;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Button
        label={translate('settings.signOut')}
        variant="outline"
        isPending={signOut.isPending}
        onPress={workStatus === 'sent' ? signOut.mutate : () => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={translate(`settings.signOutWarning.${workStatus}.title`)}
        description={translate(`settings.signOutWarning.${workStatus}.help`)}
        onClose={closeSheet}
      >
        {stageCount > 0 && (
          <Hint icon="flag" color="warning" text={translate('trip.stage.unsent', { count: stageCount })} />
        )}
        {pointCount > 0 && (
          <Hint icon="location" color="warning" text={translate('settings.unsent.points', { count: pointCount })} />
        )}
        {messageCount > 0 && (
          <Hint
            icon="chatbubble"
            color="warning"
            text={translate('settings.unsent.messages', { count: messageCount })}
          />
        )}
        <Button
          label={translate(`settings.signOutWarning.${workStatus}.confirm`)}
          variant="destructive"
          isPending={signOut.isPending}
          onPress={signOut.mutate}
        />
        <Button label={translate('settings.staySignedIn')} isDisabled={signOut.isPending} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
