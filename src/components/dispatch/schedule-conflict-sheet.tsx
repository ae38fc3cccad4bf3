import { isRefusal } from '@/api-client/errors';
import { useFormatter } from '@/context/formatter-context';
import { useDispatchJourney } from '@/hooks/dispatch/use-dispatch-journey';
import { translate } from '@/locales/translate';
import { formatRouteAndTime } from '@/utils/text/journey';

import { Hint } from '../common/hint';
import { RequestSheet } from './request-sheet';

function ConflictingJourney({ journeyId }: { journeyId: string }) {
  const formatter = useFormatter();
  const { data: journey } = useDispatchJourney(journeyId);
  const text = journey
    ? `${formatRouteAndTime(journey, formatter)}–${formatter.formatEndTime(journey)}`
    : translate('common.loading');
  return <Hint icon="warning" color="warning" text={text} />;
}

interface ScheduleConflictSheetProps {
  error: unknown;
  confirmLabel: string;
  onConfirm(conflictIds: string[]): void;
  onClose(): void;
}

/** Open while `error` is a `schedule_conflict` refusal. */
export function ScheduleConflictSheet({ error, confirmLabel, onConfirm, onClose }: ScheduleConflictSheetProps) {
  if (!isRefusal(error, 'schedule_conflict')) return null;
  const conflictIds = error.details.journey_ids ?? [];

  return (
    <RequestSheet
      title={translate('dispatch.conflict.title')}
      description={translate('dispatch.conflict.help')}
      confirmLabel={confirmLabel}
      onConfirm={() => onConfirm(conflictIds)}
      onClose={onClose}
    >
      {conflictIds.map((journeyId) => (
        <ConflictingJourney key={journeyId} journeyId={journeyId} />
      ))}
    </RequestSheet>
  );
}
