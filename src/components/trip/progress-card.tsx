import { isActiveStatus, type Journey } from '@landau/domain';

import { useLocationPermission } from '@/hooks/trip/use-location-permission';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { useIsPointUploadBehind, useUnsentPointCount } from '@/hooks/trip/use-unsent-work';
import { translate } from '@/locales/translate';

import { Card, Divider } from '../common/card';
import { Hint } from '../common/hint';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';
import { StageStepper } from './stage-stepper';

const SHARING_HINTS = {
  active: { icon: 'radio', color: 'success' },
  behind: { icon: 'cloud-upload-outline', color: 'warning' },
  inactive: { icon: 'alert-circle', color: 'warning' },
} as const;

function SharingStatus() {
  const permission = useLocationPermission();
  const isTracking = useTripState(({ trackingStatus }) => trackingStatus !== 'off' && trackingStatus !== 'failed');
  const pointCount = useUnsentPointCount();
  const uploadStatus = useIsPointUploadBehind() ? 'behind' : 'active';
  const status = isTracking && permission?.isPrecise && permission.isServiceEnabled ? uploadStatus : 'inactive';

  return (
    <Row accessible>
      <RowContent>
        <Hint {...SHARING_HINTS[status]} text={translate(`trip.sharing.${status}`)} />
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
