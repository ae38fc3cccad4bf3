import { isActionAllowed, type Journey } from '@landau/domain';
import { useState } from 'react';

import { useIsOffline } from '@/hooks/use-is-offline';
import { translate } from '@/locales/translate';

import { Button, ButtonRow } from '../common/button';
import { DisabledReason } from '../common/hint';
import { Sheet } from '../common/sheet';
import { CallDispatchButton } from '../common/call-dispatch-button';
import { ReassignmentForm } from './reassignment-form';

/** Unmounting closes the sheet, which is how a request whose response was lost still ends in success. */
function ReassignmentButton({ journeyId, isDisabled }: { journeyId: string; isDisabled: boolean }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reason, setReason] = useState('');
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Button
        label={translate('trip.reassignment.request')}
        variant="subtle"
        size="compact"
        flexGrow={1}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={translate('trip.reassignment.title')}
        description={translate('trip.reassignment.help')}
        onClose={closeSheet}
      >
        <ReassignmentForm
          journeyId={journeyId}
          initialReason={reason}
          onChangeReason={setReason}
          onClose={closeSheet}
        />
      </Sheet>
    </>
  );
}

export function DispatchActions({ journey }: { journey: Journey }) {
  const isOffline = useIsOffline();
  const canRequestReassignment = isActionAllowed('reassign', journey.status) && journey.reassignment_request === null;

  return (
    <>
      <ButtonRow>
        <CallDispatchButton variant="subtle" flexGrow={1} />
        {canRequestReassignment && <ReassignmentButton journeyId={journey.id} isDisabled={isOffline} />}
      </ButtonRow>
      <DisabledReason text={canRequestReassignment && isOffline ? translate('trip.reassignment.offline') : null} />
    </>
  );
}
