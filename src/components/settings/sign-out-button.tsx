import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { useUnsentWork } from '@/hooks/trip/use-unsent-work';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { Hint } from '../common/hint';
import { Sheet } from '../common/sheet';

/** Asks for confirmation while trip updates are unsent. The sheet closes by itself once they have been sent. */
export function SignOutButton() {
  const signOut = useExclusiveMutation(useServices().session.signOut);
  const { stageCount, pointCount, messageCount } = useUnsentWork();
  const hasUnsentWork = stageCount + pointCount + messageCount > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  if (isSheetOpen && !hasUnsentWork) closeSheet();

  return (
    <>
      <Button
        label={translate('settings.signOut')}
        variant="outline"
        isPending={signOut.isPending}
        onPress={hasUnsentWork ? () => setIsSheetOpen(true) : signOut.mutate}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={translate('settings.unsent.title')}
        description={translate('settings.unsent.help')}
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
            text={translate('trip.contact.unsentMessages', { count: messageCount })}
          />
        )}
        <Button
          label={translate('settings.unsent.confirm')}
          variant="destructive"
          isPending={signOut.isPending}
          onPress={signOut.mutate}
        />
        <Button label={translate('settings.unsent.cancel')} isDisabled={signOut.isPending} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
