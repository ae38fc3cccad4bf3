import type { ScheduleAdvice, ScheduleEntry } from '@landau/domain';

import type { DriverSchedule } from '@/hooks/jobs/use-driver-schedule';
import { translate } from '@/locales/translate';
import type { Formatter } from '@/utils/text/formatter';
import { formatConflict, formatLongShift } from '@/utils/text/schedule';

import type { HintProps } from '../common/hint';

export function getVerdictHint(
  entry: ScheduleEntry,
  advice: ScheduleAdvice,
  schedule: DriverSchedule,
  formatter: Formatter,
): HintProps {
  const [conflict] = advice.conflicts;
  if (conflict)
    return { icon: 'warning', color: 'warning', text: formatConflict(entry, conflict, schedule.parameters, formatter) };
  if (advice.verdict === 'long_shift')
    return { icon: 'moon', color: 'warning', text: formatLongShift(advice.shift, formatter) };
  if (!schedule.isComplete) return { icon: 'help-circle', text: translate('schedule.notChecked') };
  if (advice.verdict === 'drive_time_unknown')
    return { icon: 'help-circle', text: translate('schedule.driveTimeUnknown') };
  if (advice.verdict === 'enough_time')
    return { icon: 'checkmark-circle', color: 'success', text: translate('schedule.enoughTime') };
  return { icon: 'calendar-outline', text: translate('schedule.noConflict') };
}
