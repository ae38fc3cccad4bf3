import { ENDPOINTS, estimateRoadKm, splitAddress, type Endpoint, type JourneySummary } from '@landau/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useOperator } from '@/hooks/use-account';
import { translate } from '@/locales/translate';
import { formatDuration } from '@/utils/text/duration';
import { formatDistance } from '@/utils/text/journey';

import { Card, Divider } from '../common/card';
import { Icon } from '../common/icon';
import { LabelledValue } from '../common/labelled-value';
import { Row, RowContent, WrappingRow } from '../common/row';
import { Text } from '../common/text';
import { EndpointIcon } from './endpoint-icon';
import { HireLine } from './short-route';

function Address({ endpoint, address }: { endpoint: Endpoint; address: string }) {
  const { shortAddress, remainder } = splitAddress(address);

  return (
    <Row accessible aria-label={`${translate(`common.fields.${endpoint}_address`)}: ${address}`} style={styles.address}>
      <EndpointIcon endpoint={endpoint} />
      <RowContent>
        <Text weight="medium">{shortAddress}</Text>
        {remainder !== '' && (
          <Text variant="small" color="secondaryText">
            {remainder}
          </Text>
        )}
      </RowContent>
    </Row>
  );
}

function Flight({ flightNumber }: { flightNumber: string }) {
  return (
    <Row accessible aria-label={translate('common.flight', { flightNumber })} style={styles.flight}>
      <Icon name="airplane" color="primary" />
      <Text variant="small" weight="medium">
        {flightNumber}
      </Text>
    </Row>
  );
}

interface RouteCardProps {
  summary: JourneySummary;
  /** Renders a control beside an address, in place of the flight. */
  renderAction?(endpoint: Endpoint): ReactNode;
}

/** The full addresses, flight, vehicle class, passenger count, duration and distance. */
export function RouteCard({ summary, renderAction }: RouteCardProps) {
  const { country } = useOperator();
  const isHire = summary.journey_type === 'hourly';
  // A hire does not take the direct route.
  const distanceKm = isHire ? null : estimateRoadKm(summary);
  const renderFlight = (endpoint: Endpoint) =>
    endpoint === 'pickup' && summary.flight_number !== null && <Flight flightNumber={summary.flight_number} />;

  return (
    <Card>
      {ENDPOINTS.filter((endpoint) => summary[`${endpoint}_address`] !== '').map((endpoint) => (
        <WrappingRow key={endpoint} style={styles.endpoint}>
          <Address endpoint={endpoint} address={summary[`${endpoint}_address`]} />
          {(renderAction ?? renderFlight)(endpoint)}
        </WrappingRow>
      ))}
      {isHire && <HireLine summary={summary} />}
      <Divider />
      <WrappingRow>
        <LabelledValue label={translate('common.fields.vehicle_class')} value={summary.vehicle_class} />
        <LabelledValue label={translate('common.fields.passengers')} value={String(summary.passengers)} />
        <LabelledValue
          label={translate('common.fields.duration_minutes')}
          value={formatDuration(summary.duration_minutes)}
        />
        {distanceKm !== null && (
          <LabelledValue label={translate('common.distance.label')} value={formatDistance(distanceKm, country)} />
        )}
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  endpoint: { justifyContent: 'flex-end', rowGap: SPACING.sm },
  flight: { columnGap: SPACING.xs },
  address: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
