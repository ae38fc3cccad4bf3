import { DAY_MS, isLateToStart, isScheduledStatus, MINUTE_MS, type Journey } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/context/formatter-context';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { formatApproximateDuration, formatDuration } from '@/utils/text/duration';

import { WrappingRow } from '../common/row';
import { Text } from '../common/text';

function formatTimeToPickup(remainingMs: number): string {
  const durationMs = Math.abs(remainingMs);
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount === 0) return translate('trip.pickupNow');
  const duration = durationMs < DAY_MS ? formatDuration(minuteCount) : formatApproximateDuration(durationMs);
  return translate(remainingMs > 0 ? 'trip.pickupIn' : 'trip.pickupPast', { duration });
}

export function JourneyHeading({ journey }: { journey: Journey }) {
  const { formatDateTime, formatMoney } = useFormatter();
  const timeToPickup = useClockValue((nowMs) => formatTimeToPickup(journey.pickup_time - nowMs));
  const isLate = useClockValue((nowMs) => isLateToStart(journey, nowMs));
  const isBeforeBoarding = isScheduledStatus(journey.status) && journey.status !== 'on_board';

  return (
    <WrappingRow accessible>
      <View style={styles.time}>
        <Text variant="title">{formatDateTime(journey.pickup_time)}</Text>
        {isBeforeBoarding && (
          <Text variant="small" color={isLate ? 'error' : 'secondaryText'}>
            {timeToPickup}
          </Text>
        )}
      </View>
      <Text variant="title" isStruckThrough={journey.status === 'cancelled'}>
        {formatMoney(journey.fare_minor, journey.currency)}
      </Text>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 1 },
});
