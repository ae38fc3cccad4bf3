import { isActiveStatus, isReassignmentConfirmed, REASSIGN_CONFIRMATION, type Journey } from '@landau/domain';

import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';

import { Banner } from '../common/banner';
import { TextField } from '../common/text-field';
import { RequestSheet } from './request-sheet';

interface ReassignmentSheetProps {
  journey: Journey;
  newDriverId: string | null;
  confirmation: string;
  onChangeConfirmation(text: string): void;
  onConfirm(): void;
  onClose(): void;
}

function getRecipientType(journey: Journey, newDriverId: string | null) {
  if (newDriverId === null) return 'nobody';
  return newDriverId === journey.driver_id ? 'sameDriver' : 'otherDriver';
}

export function ReassignmentSheet({ journey, newDriverId, confirmation, ...handlers }: ReassignmentSheetProps) {
  const getDriverName = useDriverNames();
  const recipientType = getRecipientType(journey, newDriverId);
  const names = { name: getDriverName(journey.driver_id), newName: getDriverName(newDriverId) };

  return (
    <RequestSheet
      title={translate(`dispatch.reassign.${recipientType}.title`, names)}
      description={translate(`dispatch.reassign.${recipientType}.help`, names)}
      confirmLabel={translate('dispatch.reassign.confirm')}
      isDisabled={!isReassignmentConfirmed(journey.status, confirmation)}
      onConfirm={handlers.onConfirm}
      onClose={handlers.onClose}
    >
      {isActiveStatus(journey.status) && (
        <>
          <Banner
            tone="warning"
            title={translate('dispatch.reassign.started')}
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
