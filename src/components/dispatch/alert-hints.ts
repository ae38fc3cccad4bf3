import type { DispatchAlert } from '@landau/domain';

import { translate } from '@/locales/translate';
import type { DispatchEntry } from '@/utils/dispatch/dispatch-entries';
import { formatUnacknowledgedNotice } from '@/utils/text/dispatch';

import type { HintProps } from '../common/hint';

const ALERT_STYLES: Record<DispatchAlert, Omit<HintProps, 'text'>> = {
  driver_without_access: { icon: 'lock-closed', color: 'error' },
  no_driver_near_pickup: { icon: 'alarm', color: 'error' },
  not_started: { icon: 'alarm', color: 'error' },
  late_to_pickup: { icon: 'alarm', color: 'error' },
  reassignment_requested: { icon: 'hand-left', color: 'warning' },
  late_to_finish: { icon: 'alarm', color: 'error' },
  needs_driver: { icon: 'person-add', color: 'warning' },
  unacknowledged_change: { icon: 'eye-off', color: 'warning' },
};

/** An unacknowledged change gets one hint for each driver who has not seen it. */
export function listAlertHints(entry: DispatchEntry, getDriverName: (driverId: string) => string): HintProps[] {
  return entry.alerts.flatMap((alert) => {
    const texts =
      alert === 'unacknowledged_change'
        ? entry.notices.map((notice) => formatUnacknowledgedNotice(notice, getDriverName(notice.driver_id)))
        : [translate(`dispatch.alerts.${alert}`)];
    return texts.map((text) => ({ ...ALERT_STYLES[alert], text }));
  });
}
