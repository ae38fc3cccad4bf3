import { ENDPOINTS, splitAddress, type Endpoint, type JourneySummary } from '@landau/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { translate } from '@/locales/translate';
import { formatDuration } from '@/utils/journey-text';

import { Card, Divider } from '../common/card';
import { LabelledValue } from '../common/labelled-value';
import { Row, RowContent, WrappingRow } from '../common/row';
import { Text } from '../common/text';
import { EndpointIcon } from './endpoint-icon';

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

interface RouteCardProps {
  summary: JourneySummary;
  /** Renders a control beside an address. */
  renderAction?(endpoint: Endpoint): ReactNode;
}

/** The full addresses, vehicle class, passenger count and duration. */
export function RouteCard({ summary, renderAction }: RouteCardProps) {
  return (
    <Card>
      {ENDPOINTS.map((endpoint) => (
        <WrappingRow key={endpoint} style={styles.endpoint}>
          <Address endpoint={endpoint} address={summary[`${endpoint}_address`]} />
          {renderAction?.(endpoint)}
        </WrappingRow>
      ))}
      <Divider />
      <WrappingRow>
        <LabelledValue label={translate('common.fields.vehicle_class')} value={summary.vehicle_class} />
        <LabelledValue label={translate('common.fields.passengers')} value={String(summary.passengers)} />
        <LabelledValue
          label={translate('common.fields.duration_minutes')}
          value={formatDuration(summary.duration_minutes)}
        />
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  endpoint: { justifyContent: 'flex-end', rowGap: SPACING.sm },
  address: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
