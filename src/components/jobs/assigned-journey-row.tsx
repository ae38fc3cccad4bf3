import {
  findScheduleConflicts,
  getEarliestStartTime,
  isLateToStart,
  type Journey,
  type JourneyNoticeType,
  type ScheduleParameters,
} from '@landau/domain';
import { memo, useMemo } from 'react';

import { useFormatter } from '@/context/formatter-context';
import { useUnsentStageHint } from '@/hooks/trip/use-unsent-stage-hint';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { formatConflict } from '@/utils/text/schedule';

import type { HintProps } from '../common/hint';
import { getStatusLabel, JourneyCard, type StatusLabel } from './journey-card';

interface AssignedJourneyRowProps {
  journey: Journey;
  schedule: Journey[];
  parameters: ScheduleParameters;
  /** The type of this journey's unacknowledged notice. */
  noticeType: JourneyNoticeType | undefined;
  isJustAccepted: boolean;
  isNextToStart: boolean;
  hasDayHeading: boolean;
  onPress(journeyId: string): void;
}

export const AssignedJourneyRow = memo(function AssignedJourneyRow(props: AssignedJourneyRowProps) {
  const { journey, schedule, parameters, noticeType, isNextToStart } = props;
  const formatter = useFormatter();
  const startTimeMs = getEarliestStartTime(journey);
  const isLate = useClockValue((nowMs) => isLateToStart(journey, nowMs));
  const canStart = useClockValue((nowMs) => nowMs >= startTimeMs);
  const [conflict] = useMemo(
    () => findScheduleConflicts(journey, schedule, parameters),
    [journey, schedule, parameters],
  );
  const unsentHint = useUnsentStageHint(journey.id);

  function getStatus(): StatusLabel {
    if (journey.status !== 'assigned') return getStatusLabel(journey.status);
    if (noticeType === 'assigned' || noticeType === 'returned')
      return { text: translate('jobs.assigned.new'), color: 'success' };
    if (noticeType) return { text: translate('jobs.assigned.changed'), color: 'warning' };
    if (props.isJustAccepted) return { text: translate('offers.results.accepted'), color: 'success' };
    if (isNextToStart && canStart && !isLate)
      return { text: translate('jobs.assigned.readyToStart'), color: 'success' };
    return getStatusLabel(journey.status);
  }

  const hints: HintProps[] = unsentHint ? [unsentHint] : [];
  if (isLate) {
    const timePhrase = formatter.formatTimePhrase(journey.pickup_time);
    hints.push({ icon: 'alarm', color: 'error', text: translate('jobs.assigned.late', { timePhrase }) });
  } else if (isNextToStart && !canStart) {
    const timePhrase = formatter.formatTimePhrase(startTimeMs);
    hints.push({ icon: 'time-outline', text: translate('jobs.assigned.canStart', { timePhrase }) });
  }
  if (conflict)
    hints.push({ icon: 'warning', color: 'warning', text: formatConflict(journey, conflict, parameters, formatter) });
  if (journey.reassignment_request) {
    hints.push({ icon: 'hourglass-outline', color: 'warning', text: translate('jobs.assigned.reassignmentRequested') });
  }

  return (
    <JourneyCard
      summary={journey}
      status={getStatus()}
      hints={hints}
      hasDayHeading={props.hasDayHeading}
      onPress={() => props.onPress(journey.id)}
    />
  );
});
