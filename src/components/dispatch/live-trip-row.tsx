import { MINUTE_MS } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import type { LiveTrip } from '@/hooks/dispatch/use-live-trips';
import { formatPositionAge } from '@/utils/text/dispatch';
import { formatRouteAndTime, formatStatus } from '@/utils/text/journey';

import { ListCard } from '../common/card';
import { Hint } from '../common/hint';
import { WrappingRow } from '../common/row';
import { Text } from '../common/text';

const STALE_POSITION_AGE_MS = 2 * MINUTE_MS;

export function LiveTripRow({ trip, onPress }: { trip: LiveTrip; onPress(journeyId: string): void }) {
  const { journey, driverName, positionAgeMs } = trip;
  const route = formatRouteAndTime(journey, useFormatter());
  const stage = formatStatus(journey.status);
  const age = formatPositionAge(positionAgeMs);
  const isStale = positionAgeMs === null || positionAgeMs > STALE_POSITION_AGE_MS;

  return (
    <ListCard accessibilityLabel={[driverName, stage, age, route].join(', ')} onPress={() => onPress(journey.id)}>
      <WrappingRow>
        <Text weight="semibold">{driverName}</Text>
        <Text variant="small" weight="medium" color="primary">
          {stage}
        </Text>
      </WrappingRow>
      <Text variant="small" color="secondaryText">
        {route}
      </Text>
      <Hint icon={isStale ? 'warning' : 'navigate'} color={isStale ? 'warning' : 'success'} text={age} />
    </ListCard>
  );
}
