import { isActiveStatus, isReassignmentConfirmed, REASSIGN_CONFIRMATION, type Journey } from '@landau/domain';

import { useDriverNames, useNoticeDeliveryTexts } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { ReassignmentType } from '@/utils/dispatch/reassignment-type';

import { Banner } from '../common/banner';
import { TextField } from '../common/text-field';
import { RequestSheet } from './request-sheet';

interface ReassignmentSheetProps {
  journey: Journey;
  type: ReassignmentType;
  newDriverId: string | null;
  confirmation: string;
  onChangeConfirmation(text: string): void;
  onConfirm(): void;
  onClose(): void;
}

export function ReassignmentSheet({ journey, type, newDriverId, confirmation, ...handlers }: ReassignmentSheetProps) {
  const getDriverName = useDriverNames();
  const deliveryTexts = useNoticeDeliveryTexts([journey.driver_id, newDriverId]);
  const names = { name: getDriverName(journey.driver_id), newName: getDriverName(newDriverId) };
  const stopsTrip = isActiveStatus(journey.status) && type !== 'declineRequest';

  return (
    <RequestSheet
      title={translate(`dispatch.reassign.${type}.title`, names)}
      description={[translate(`dispatch.reassign.${type}.help`, names), ...deliveryTexts].join(' ')}
      confirmLabel={translate('dispatch.reassign.confirm')}
      isWarning={stopsTrip}
      isDisabled={stopsTrip && !isReassignmentConfirmed(journey.status, confirmation)}
      onConfirm={handlers.onConfirm}
      onClose={handlers.onClose}
    >
      {stopsTrip && (
        <>
          <Banner
            tone="warning"
            title={translate('dispatch.journey.started')}
            body={translate('dispatch.reassign.startedHelp', names)}
          />
          <TextField
            isInSheet
            label={translate('dispatch.reassign.confirmationLabel', { word: REASSIGN_CONFIRMATION })}
            onChangeText={handlers.onChangeConfirmation}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </>
      )}
    </RequestSheet>
  );
}
