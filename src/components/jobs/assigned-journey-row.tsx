import {
  findScheduleConflicts,
  getEarliestStartTime,
  isLateToStart,
  type ChangeNotice,
  type Journey,
} from '@landau/domain';
import { memo } from 'react';

import { useFormatter } from '@/context/formatter-context';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { formatConflict } from '@/utils/conflict-text';

import type { HintProps } from '../common/hint';
import { useUnsentStageHint } from '../trip/use-unsent-stage-hint';
import { getStatusLabel, SummaryCard } from './summary-card';

interface AssignedJourneyRowProps {
  journey: Journey;
  schedule: Journey[];
  /** The newest unacknowledged notice of this journey. */
  notice: ChangeNotice | undefined;
  isNextToStart: boolean;
  hasDayHeading: boolean;
  onPress(journeyId: string): void;
}

export const AssignedJourneyRow = memo(function AssignedJourneyRow(props: AssignedJourneyRowProps) {
  const { journey, notice } = props;
  const formatter = useFormatter();
  const startTimeMs = getEarliestStartTime(journey);
  const isLate = useClockValue((nowMs) => isLateToStart(journey, nowMs));
  const canStart = useClockValue((nowMs) => nowMs >= startTimeMs);
  const [conflict] = findScheduleConflicts(journey, props.schedule);
  const unsentHint = useUnsentStageHint(journey.id);

  const hints: HintProps[] = unsentHint ? [unsentHint] : [];
  if (isLate) {
    const timePhrase = formatter.formatTimePhrase(journey.pickup_time);
    hints.push({ icon: 'alarm', color: 'error', text: translate('jobs.assigned.late', { timePhrase }) });
  } else if (props.isNextToStart && canStart) {
    hints.push({ icon: 'play-circle', color: 'success', text: translate('jobs.assigned.readyToStart') });
  } else if (props.isNextToStart) {
    const timePhrase = formatter.formatTimePhrase(startTimeMs);
    hints.push({ icon: 'time-outline', text: translate('jobs.assigned.canStart', { timePhrase }) });
  }
  if (notice) {
    const isNew = notice.notice_type === 'assigned' && notice.cause === null;
    const text = translate(isNew ? 'jobs.assigned.new' : 'jobs.assigned.changed');
    hints.push({ icon: 'alert-circle', color: 'warning', text });
  }
  if (conflict) hints.push({ icon: 'warning', color: 'warning', text: formatConflict(journey, conflict, formatter) });
  if (journey.reassignment_request) {
    hints.push({ icon: 'hourglass-outline', color: 'warning', text: translate('jobs.assigned.reassignmentRequested') });
  }

  return (
    <SummaryCard
      summary={journey}
      status={getStatusLabel(journey.status)}
      hints={hints}
      hasDayHeading={props.hasDayHeading}
      onPress={() => props.onPress(journey.id)}
    />
  );
});
