import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useClosedOffers } from '@/hooks/offers/use-open-offers';
import { translate } from '@/locales/translate';
import { formatRoute } from '@/utils/text/journey';

import { Card } from '../common/card';
import { DisclosureRow } from '../common/disclosure-row';
import { LoadingState } from '../common/empty-state';
import { ListWarning } from '../common/live-list';
import { WrappingRow } from '../common/row';
import { Text } from '../common/text';

function ClosedOffers() {
  const { formatDateTime, formatMoney, formatTimePhrase } = useFormatter();
  const { data: closedOffers, error } = useClosedOffers();

  if (!closedOffers) return <LoadingState hasFailed={error !== undefined} />;
  return (
    <>
      <ListWarning error={error} />
      {closedOffers.length === 0 && !error && (
        <Text variant="small" color="secondaryText">
          {translate('offers.noneClosed')}
        </Text>
      )}
      {closedOffers.map(({ offer: { id, journey_summary: summary }, reason, closedAtMs }) => (
        <Card key={id} accessible style={styles.card}>
          <WrappingRow>
            <Text weight="medium">{formatDateTime(summary.pickup_time)}</Text>
            <Text color="secondaryText">{formatMoney(summary.fare_minor, summary.currency)}</Text>
          </WrappingRow>
          <Text variant="small" numberOfLines={2}>
            {formatRoute(summary)}
          </Text>
          <Text variant="small" color="secondaryText">
            {translate('offers.closedAt', {
              timePhrase: formatTimePhrase(closedAtMs),
              reason: translate(`offers.closedReasons.${reason}`),
            })}
          </Text>
        </Card>
      ))}
    </>
  );
}

/** The last day's offers and why each closed. They are downloaded only while it is unfolded. */
export function RecentlyClosed() {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.section}>
      <DisclosureRow label={translate('offers.recentlyClosed')} isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && <ClosedOffers />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { gap: 0, paddingVertical: SPACING.md },
});
