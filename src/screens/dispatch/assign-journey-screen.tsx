import { useState } from 'react';

import { isRefusal } from '@/api-client/errors';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { DriverChoice, DriverList } from '@/components/dispatch/driver-list';
import { ReassignmentSheet } from '@/components/dispatch/reassignment-sheet';
import { ScheduleConflictSheet } from '@/components/dispatch/schedule-conflict-sheet';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { useFormatter } from '@/context/formatter-context';
import { useRuntime } from '@/context/runtime-context';
import { useDriverNames, useDriverSearch } from '@/hooks/dispatch/use-drivers';
import { useJourneyAction } from '@/hooks/dispatch/use-journey-action';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorText } from '@/utils/text/error';
import { formatRouteAndTime } from '@/utils/text/journey';

/** Assigns a journey, or reassigns one that has a driver. */
export function AssignJourneyScreen({ route }: RootScreenProps<'AssignJourney'>) {
  const { journey } = route.params;
  const { callFunction } = useRuntime();
  const formatter = useFormatter();
  const getDriverName = useDriverNames();
  const search = useDriverSearch({ isAccessRequired: true });
  const [selection, setSelection] = useState<{ driverId: string | null }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmation, setConfirmation] = useState('');
  const isReassignment = journey.driver_id !== null;
  const driverId = selection?.driverId ?? null;

  const submission = useJourneyAction(journey.id, async (conflictIds?: string[]) => {
    setIsConfirming(false);
    const request = { journey_id: journey.id, version: journey.version, confirmed_conflict_ids: conflictIds };
    if (!isReassignment && driverId !== null) await callFunction('assignJourney', { ...request, driver_id: driverId });
    else await callFunction('reassignJourney', { ...request, driver_id: driverId, confirmation });

    if (driverId === null) return translate('dispatch.reassign.nobody.done');
    return translate('dispatch.assign.done', { name: getDriverName(driverId) });
  });

  function openConfirmation(): void {
    setConfirmation('');
    setIsConfirming(true);
  }

  return (
    <Screen title={translate(isReassignment ? 'dispatch.reassign.title' : 'dispatch.assign.title')}>
      <DriverList
        search={search}
        aboveFilter={<Text weight="medium">{formatRouteAndTime(journey, formatter)}</Text>}
        belowFilter={
          isReassignment && (
            <DriverChoice
              type="radio"
              label={translate('dispatch.reassign.nobody.option')}
              description={translate('dispatch.reassign.nobody.optionHelp')}
              isChecked={selection?.driverId === null}
              onPress={() => setSelection({ driverId: null })}
            />
          )
        }
        renderDriver={(driver) => (
          <DriverChoice
            type="radio"
            label={driver.display_name}
            description={driver.id === journey.driver_id ? translate('dispatch.reassign.currentDriver') : driver.email}
            isChecked={driver.id === driverId}
            onPress={() => setSelection({ driverId: driver.id })}
          />
        )}
      />
      <SubmitFooter
        // The filter can hide the selected row, so a button that assigns at once names the driver.
        label={
          isReassignment || driverId === null
            ? translate('dispatch.assign.continue')
            : translate('dispatch.assign.confirm', { name: getDriverName(driverId) })
        }
        errorText={isRefusal(submission.error, 'schedule_conflict') ? null : getErrorText(submission.error)}
        disabledReason={selection ? null : translate('dispatch.assign.chooseDriver')}
        isPending={submission.isPending}
        onPress={isReassignment ? openConfirmation : submission.mutate}
      />

      {isConfirming && (
        <ReassignmentSheet
          journey={journey}
          newDriverId={driverId}
          confirmation={confirmation}
          onChangeConfirmation={setConfirmation}
          onConfirm={submission.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <ScheduleConflictSheet
        error={submission.error}
        confirmLabel={translate('dispatch.conflict.assignAnyway')}
        onConfirm={submission.mutate}
        onClose={submission.reset}
      />
    </Screen>
  );
}
