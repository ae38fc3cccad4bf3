import type { ChangeNotice, DispatchAlert, Journey } from '@landau/domain';

import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import { formatStatus } from '@/utils/text/journey';

import { Card } from '../common/card';
import { Hint } from '../common/hint';
import { LabelledValue } from '../common/labelled-value';
import { WrappingRow } from '../common/row';
import { listAlertHints } from './alert-hints';

interface JourneyStatusCardProps {
  journey: Journey;
  alerts: DispatchAlert[];
  notices: ChangeNotice[];
}

/** The journey's status and driver, and whatever needs the owner. */
export function JourneyStatusCard({ journey, alerts, notices }: JourneyStatusCardProps) {
  const getDriverName = useDriverNames();
  const { driver_id: driverId, reassignment_request: request } = journey;

  return (
    <Card>
      <WrappingRow>
        <LabelledValue label={translate('dispatch.journey.status')} value={formatStatus(journey.status)} />
        {driverId !== null && (
          <LabelledValue label={translate('dispatch.journey.driver')} value={getDriverName(driverId)} />
        )}
      </WrappingRow>
      {listAlertHints(alerts, notices, getDriverName).map((hint, index) => (
        <Hint key={index} {...hint} />
      ))}
      {request && (
        <LabelledValue label={translate('dispatch.journey.requestReason')} value={request.reason} weight="regular" />
      )}
    </Card>
  );
}
