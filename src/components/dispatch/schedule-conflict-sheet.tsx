import { findScheduleConflicts, getScheduleGap, type Journey } from '@landau/domain';

import { isRefusal } from '@/api-client/errors';
import { useFormatter } from '@/context/formatter-context';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { useOpenJourneys } from '@/hooks/dispatch/use-open-journeys';
import { useScheduleParameters } from '@/hooks/jobs/use-driver-schedule';
import { translate } from '@/locales/translate';
import { formatDriverConflict } from '@/utils/text/driver-availability';
import { formatRouteAndTime } from '@/utils/text/journey';
import { formatGap } from '@/utils/text/schedule';

import { Banner } from '../common/banner';
import { RequestSheet } from './request-sheet';

interface ScheduleConflictSheetProps {
  error: unknown;
  /** The journey as the refused request would leave it. Without it, the sheet can only name the other journeys. */
  candidate?: Journey;
  confirmLabel: string;
  onConfirm(conflictIds: string[]): void;
  onClose(): void;
}

function OpenConflictSheet({
  conflictIds,
  candidate,
  ...props
}: ScheduleConflictSheetProps & { conflictIds: string[] }) {
  const formatter = useFormatter();
  const getDriverName = useDriverNames();
  const refusedJourneys = (useOpenJourneys().data ?? []).filter(({ id }) => conflictIds.includes(id));
  const parameters = useScheduleParameters(refusedJourneys);

  // A journey that the refusal names can be moved, reassigned or closed while the sheet is open.
  const heldJourneys = refusedJourneys.filter((other) => other.driver_id === candidate?.driver_id);
  const conflicts = candidate ? findScheduleConflicts(candidate, heldJourneys, parameters) : refusedJourneys;
  const getGap = (other?: Journey) => candidate && other && getScheduleGap(candidate, other, parameters);
  const worstGap = getGap(conflicts[0]);

  return (
    <RequestSheet
      title={
        candidate && worstGap
          ? formatDriverConflict(candidate, worstGap, getDriverName(candidate.driver_id), formatter)
          : translate('dispatch.conflict.title')
      }
      description={translate(conflicts.length > 0 ? 'dispatch.conflict.help' : 'dispatch.conflict.unlistedHelp')}
      confirmLabel={props.confirmLabel}
      isWarning
      onConfirm={() => props.onConfirm(conflictIds)}
      onClose={props.onClose}
    >
      {conflicts.map((other) => {
        const gap = getGap(other);
        const text = `${formatRouteAndTime(other, formatter)}–${formatter.formatEndTime(other)}`;
        return (
          <Banner key={other.id} tone="warning" title={gap ? formatGap(gap, formatter) : text} body={gap && text} />
        );
      })}
    </RequestSheet>
  );
}

/** Open while `error` is a `schedule_conflict` refusal. */
export function ScheduleConflictSheet(props: ScheduleConflictSheetProps) {
  if (!isRefusal(props.error, 'schedule_conflict')) return null;
  return <OpenConflictSheet {...props} conflictIds={props.error.details.journey_ids ?? []} />;
}
