import { ENDPOINTS, splitAddress, type Endpoint, type JourneySummary } from '@landau/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatLocality } from '@/utils/text/address';
import { formatHire } from '@/utils/text/journey';

import { Icon } from '../common/icon';
import { Row } from '../common/row';
import { Text } from '../common/text';
import { EndpointIcon } from './endpoint-icon';

/** Stands in for the destination of an hourly hire that has none. */
export function HireLine({ summary }: { summary: JourneySummary }) {
  return (
    <Row>
      <Icon name="time-outline" color="secondaryText" />
      <Text>{formatHire(summary)}</Text>
    </Row>
  );
}

function AddressLine({ endpoint, address }: { endpoint: Endpoint; address: string }) {
  const { shortAddress, remainder } = splitAddress(address);

  return (
    <Row>
      <EndpointIcon endpoint={endpoint} />
      <View style={styles.address}>
        <Text numberOfLines={2}>{shortAddress}</Text>
        {remainder !== '' && (
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {formatLocality(remainder)}
          </Text>
        )}
      </View>
    </Row>
  );
}

/** The two addresses of a list row, each with its town and postcode. */
export const ShortRoute = memo(function ShortRoute({ summary }: { summary: JourneySummary }) {
  return (
    <View style={styles.route}>
      {ENDPOINTS.map((endpoint) => {
        const address = summary[`${endpoint}_address`];
        return address === '' ? (
          <HireLine key={endpoint} summary={summary} />
        ) : (
          <AddressLine key={endpoint} endpoint={endpoint} address={address} />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  route: { gap: SPACING.xs },
  address: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
