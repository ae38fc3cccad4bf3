import { useState } from 'react';

import { isRefusal } from '@/api-client/errors';
import { Screen } from '@/components/common/screen';
import { DriverChoice } from '@/components/dispatch/driver-choice';
import { DriverChoiceList } from '@/components/dispatch/driver-choice-list';
import { ReassignmentSheet } from '@/components/dispatch/reassignment-sheet';
import { ScheduleConflictSheet } from '@/components/dispatch/schedule-conflict-sheet';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { useAssignment } from '@/hooks/dispatch/use-assignment';
import { useDriverNames, useProfilesById } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { getSameDriverAction, type ReassignmentType } from '@/utils/dispatch/reassignment-type';
import { getErrorText } from '@/utils/text/error';

/** Assigns a journey, or reassigns one that has a driver. */
export function AssignJourneyScreen({ route }: RootScreenProps<'AssignJourney'>) {
  const { journey } = route.params;
  const getDriverName = useDriverNames();
  const profilesById = useProfilesById();
  const currentDriver = profilesById.get(journey.driver_id);
  const [selection, setSelection] = useState<{ type: ReassignmentType; driverId: string | null }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmation, setConfirmation] = useState('');
  const isReassignment = journey.driver_id !== null;
  const sameDriverAction = getSameDriverAction(journey);
  const driverId = selection?.driverId ?? null;
  // A driver who loses access leaves the list.
  const isSelectionValid = selection !== undefined && profilesById.get(driverId)?.authorised !== false;
  const assignment = useAssignment(journey, driverId, confirmation);

  function getChoiceProps(type: ReassignmentType, choiceDriverId: string | null) {
    return {
      type: 'radio' as const,
      isChecked: selection?.driverId === choiceDriverId,
      onPress() {
        // A conflict is confirmed for the selected driver, who must be the one that the request named.
        if (!assignment.isPending) setSelection({ type, driverId: choiceDriverId });
      },
    };
  }

  function openConfirmation(): void {
    setConfirmation('');
    setIsConfirming(true);
  }

  function sendRequest(): void {
    setIsConfirming(false);
    assignment.mutate([]);
  }

  const reassignmentChoices = (
    <>
      {currentDriver?.authorised && sameDriverAction && (
        <DriverChoice
          {...getChoiceProps(sameDriverAction, currentDriver.id)}
          label={translate('dispatch.reassign.keepDriver', { name: currentDriver.display_name })}
          details={[{ text: translate(`dispatch.reassign.${sameDriverAction}.optionHelp`) }]}
        />
      )}
      <DriverChoice
        {...getChoiceProps('nobody', null)}
        label={translate('dispatch.reassign.nobody.option')}
        details={[{ text: translate('dispatch.reassign.nobody.optionHelp') }]}
      />
    </>
  );

  return (
    <Screen title={translate(isReassignment ? 'dispatch.reassign.title' : 'dispatch.assign.title')}>
      <DriverChoiceList
        journey={journey}
        otherChoices={isReassignment && reassignmentChoices}
        renderDriver={(driver, content) => <DriverChoice {...content} {...getChoiceProps('otherDriver', driver.id)} />}
      />
      <SubmitFooter
        // The search can hide the selected row, so a button that assigns at once names the driver.
        label={
          isReassignment || driverId === null
            ? translate('dispatch.assign.continue')
            : translate('dispatch.assign.confirm', { name: getDriverName(driverId) })
        }
        errorText={isRefusal(assignment.error, 'schedule_conflict') ? null : getErrorText(assignment.error)}
        disabledReason={isSelectionValid ? null : translate('dispatch.assign.chooseDriver')}
        isPending={assignment.isPending}
        onPress={isReassignment ? openConfirmation : sendRequest}
      />

      {isConfirming && selection && (
        <ReassignmentSheet
          journey={journey}
          type={selection.type}
          newDriverId={driverId}
          confirmation={confirmation}
          onChangeConfirmation={setConfirmation}
          onConfirm={sendRequest}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <ScheduleConflictSheet
        error={assignment.error}
        candidate={{ ...journey, status: 'assigned', driver_id: driverId }}
        confirmLabel={translate('dispatch.conflict.assignAnyway')}
        onConfirm={assignment.mutate}
        onClose={assignment.reset}
      />
    </Screen>
  );
}
