import type { Journey } from '@landau/domain';

import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { DispatchEntry } from '@/utils/dispatch/dispatch-entries';
import { formatDispatchStatus } from '@/utils/text/dispatch';

import { Card } from '../common/card';
import { Hint } from '../common/hint';
import { LabelledValue } from '../common/labelled-value';
import { WrappingRow } from '../common/row';
import { listAlertHints } from './alert-hints';

/** The journey's status and driver, and whatever needs the owner. */
export function JourneyStatusCard({ journey, entry }: { journey: Journey; entry: DispatchEntry }) {
  const getDriverName = useDriverNames();
  const { driver_id: driverId, reassignment_request: request } = journey;

  return (
    <Card>
      <WrappingRow>
        <LabelledValue
          label={translate('dispatch.journey.status')}
          value={formatDispatchStatus(journey.status, entry.openOfferCount)}
        />
        {driverId !== null && (
          <LabelledValue label={translate('dispatch.journey.driver')} value={getDriverName(driverId)} />
        )}
      </WrappingRow>
      {listAlertHints(entry, getDriverName).map((hint, index) => (
        <Hint key={index} {...hint} />
      ))}
      {request && entry.alerts.includes('reassignment_requested') && (
        <LabelledValue label={translate('dispatch.journey.requestReason')} value={request.reason} weight="regular" />
      )}
    </Card>
  );
}
