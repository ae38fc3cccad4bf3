import { ENDPOINTS, getShortAddress, type JourneyStatus, type JourneySummary } from '@landau/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { translate } from '@/locales/translate';
import { formatRoute, formatStatus } from '@/utils/journey-text';

import { Divider, ListCard } from '../common/card';
import { Hint, type HintProps } from '../common/hint';
import { IconDisc } from '../common/icon';
import { Row, RowContent, WrappingRow } from '../common/row';
import { Text } from '../common/text';
import { EndpointIcon } from './endpoint-icon';

export interface StatusLabel {
  text: string;
  color: ColorName;
}

const STATUS_COLORS: Partial<Record<JourneyStatus, ColorName>> = {
  draft: 'secondaryText',
  assigned: 'success',
  completed: 'secondaryText',
  cancelled: 'error',
};

export function getStatusLabel(status: JourneyStatus): StatusLabel {
  return { text: formatStatus(status), color: STATUS_COLORS[status] ?? 'primary' };
}

// An offer's status is its countdown. These parts are memoised, so that a tick renders only that label.

const TimeAndFare = memo(function TimeAndFare({ time, fare }: { time: string; fare: string }) {
  return (
    <WrappingRow>
      <Text variant="heading">{time}</Text>
      <Text variant="heading">{fare}</Text>
    </WrappingRow>
  );
});

const VehicleLabel = memo(function VehicleLabel({ text }: { text: string }) {
  return (
    <Text variant="small" color="secondaryText">
      {text}
    </Text>
  );
});

const VehicleIcon = memo(function VehicleIcon() {
  return useIsLayoutNarrow() ? null : <IconDisc name="car-sport" />;
});

const ShortRoute = memo(function ShortRoute({ summary }: { summary: JourneySummary }) {
  return ENDPOINTS.map((endpoint) => (
    <Row key={endpoint}>
      <EndpointIcon endpoint={endpoint} />
      <Text>{getShortAddress(summary[`${endpoint}_address`])}</Text>
    </Row>
  ));
});

interface SummaryCardProps {
  summary: JourneySummary;
  status: StatusLabel;
  hints?: HintProps[];
  /** Omits the day, for a row under a day heading. */
  hasDayHeading?: boolean;
  onPress(): void;
}

/** The list row of an offer or a journey. */
export function SummaryCard({ summary, status, hints = [], hasDayHeading = false, onPress }: SummaryCardProps) {
  const { formatDateTime, formatTime, formatMoney } = useFormatter();
  const dateTime = formatDateTime(summary.pickup_time);
  const fare = formatMoney(summary.fare_minor, summary.currency);
  const passengers = translate('common.passengerCount', { count: summary.passengers });
  const labelParts = [dateTime, formatRoute(summary), summary.vehicle_class, passengers, fare, status.text];

  return (
    <ListCard accessibilityLabel={[...labelParts, ...hints.map((hint) => hint.text)].join(', ')} onPress={onPress}>
      <Row>
        <VehicleIcon />
        <RowContent>
          <TimeAndFare time={hasDayHeading ? formatTime(summary.pickup_time) : dateTime} fare={fare} />
          <WrappingRow>
            <VehicleLabel text={`${summary.vehicle_class} · ${passengers}`} />
            <Text variant="small" weight="medium" color={status.color}>
              {status.text}
            </Text>
          </WrappingRow>
        </RowContent>
      </Row>
      <View style={styles.divider}>
        <Divider />
      </View>
      <ShortRoute summary={summary} />
      {hints.map((hint) => (
        <Hint key={hint.text} {...hint} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: SPACING.xs },
});
