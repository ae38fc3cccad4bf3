import { isActionAllowed, type Journey } from '@landau/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useCallable } from '@/hooks/use-callable';
import { useIsOffline } from '@/hooks/use-connection';
import { useDispatchCall } from '@/hooks/use-dispatch-call';
import { translate } from '@/locales/translate';
import { getErrorText } from '@/utils/text/error';

import { ActionRow } from '../common/action-row';
import { Card } from '../common/card';
import { DisabledReason, ErrorHint } from '../common/hint';
import { Sheet } from '../common/sheet';
import { DOUBLE_TAP_GUARD_MS, TapGuard } from '../common/tap-guard';
import { ReassignmentForm } from './reassignment-form';
import { StepBackAction } from './step-back-action';

interface RequestActionProps {
  journeyId: string;
  isDisabled: boolean;
}

/** Unmounting closes the sheet, which is how a request whose response was lost still ends in success. */
function RequestAction({ journeyId, isDisabled }: RequestActionProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reason, setReason] = useState('');
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ActionRow
        icon="hand-left-outline"
        label={translate('trip.reassignment.request')}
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

function WithdrawalAction({ journeyId, isDisabled }: RequestActionProps) {
  const withdrawal = useCallable('withdrawReassignmentRequest');

  return (
    <>
      <ActionRow
        icon="thumbs-up-outline"
        label={translate('trip.reassignment.withdraw')}
        isDisabled={isDisabled}
        isPending={withdrawal.isPending}
        onPress={() => withdrawal.mutate({ journey_id: journeyId })}
      />
      <ErrorHint text={getErrorText(withdrawal.error)} />
    </>
  );
}

/** The rare actions of Journey detail. */
export function JourneyActions({ journey }: { journey: Journey }) {
  const isOffline = useIsOffline();
  const callDispatch = useDispatchCall();
  const canWithdraw = journey.reassignment_request !== null && isActionAllowed('update', journey.status);
  const canRequest = journey.reassignment_request === null && isActionAllowed('reassign', journey.status);

  return (
    <>
      <TapGuard durationMs={DOUBLE_TAP_GUARD_MS} contentKey={`${journey.status}/${canWithdraw}`}>
        <Card style={styles.list}>
          {journey.status === 'arrived_pickup' && <StepBackAction journey={journey} />}
          <ActionRow icon="call-outline" label={translate('common.callDispatch')} onPress={callDispatch} />
          {canRequest && <RequestAction journeyId={journey.id} isDisabled={isOffline} />}
          {canWithdraw && <WithdrawalAction journeyId={journey.id} isDisabled={isOffline} />}
        </Card>
      </TapGuard>
      <DisabledReason text={isOffline && (canRequest || canWithdraw) ? translate('trip.reassignment.offline') : null} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingVertical: SPACING.xs },
});
