import { isActiveStatus, type Journey } from '@landau/domain';

import { useLocationPermission } from '@/hooks/trip/use-location-permission';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { translate } from '@/locales/translate';

import { Card, Divider } from '../common/card';
import { Hint } from '../common/hint';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';
import { StageStepper } from './stage-stepper';

function SharingStatus() {
  const permission = useLocationPermission();
  const isTracking = useTripState(({ trackingStatus }) => trackingStatus !== 'off' && trackingStatus !== 'failed');
  const pointCount = useTripState((state) => state.unsentPointCount);
  const isSharing = isTracking && permission?.isPrecise && permission.isServiceEnabled;

  return (
    <Row accessible>
      <RowContent>
        {isSharing ? (
          <Hint icon="radio" color="success" text={translate('trip.sharing.active')} />
        ) : (
          <Hint icon="alert-circle" color="warning" text={translate('trip.sharing.inactive')} />
        )}
      </RowContent>
      {pointCount > 0 && (
        <Text variant="small" color="secondaryText">
          {translate('trip.sharing.unsent', { pointCount })}
        </Text>
      )}
    </Row>
  );
}

export function ProgressCard({ journey }: { journey: Journey }) {
  return (
    <Card>
      <StageStepper status={journey.status} />
      {isActiveStatus(journey.status) && (
        <>
          <Divider />
          <SharingStatus />
        </>
      )}
    </Card>
  );
}
