import type { ChangeNotice, DispatchAlert } from '@landau/domain';

import { translate } from '@/locales/translate';
import { formatUnacknowledgedNotice } from '@/utils/text/dispatch';
import { listNewestPerDriver } from '@/utils/dispatch/driver-documents';

import type { HintProps } from '../common/hint';

type GetDriverName = (driverId: string) => string;

const ALERT_STYLES: Record<DispatchAlert, Omit<HintProps, 'text'>> = {
  reassignment_requested: { icon: 'hand-left', color: 'warning' },
  driver_without_access: { icon: 'lock-closed', color: 'error' },
  no_driver_near_pickup: { icon: 'alarm', color: 'error' },
  not_started: { icon: 'alarm', color: 'error' },
  late_to_pickup: { icon: 'alarm', color: 'error' },
  needs_driver: { icon: 'person-add', color: 'warning' },
  late_to_finish: { icon: 'alarm', color: 'error' },
  unacknowledged_change: { icon: 'eye-off', color: 'warning' },
};

export function getNoticeHint(notice: ChangeNotice, getDriverName: GetDriverName): HintProps {
  const text = formatUnacknowledgedNotice(notice, getDriverName(notice.driver_id));
  return { ...ALERT_STYLES.unacknowledged_change, text };
}

/** An unacknowledged change gets one hint for each driver who has not seen it. */
export function listAlertHints(
  alerts: DispatchAlert[],
  notices: ChangeNotice[],
  getDriverName: GetDriverName,
): HintProps[] {
  return alerts.flatMap((alert) =>
    alert === 'unacknowledged_change'
      ? listNewestPerDriver(notices).map((notice) => getNoticeHint(notice, getDriverName))
      : { ...ALERT_STYLES[alert], text: translate(`dispatch.alerts.${alert}`) },
  );
}
