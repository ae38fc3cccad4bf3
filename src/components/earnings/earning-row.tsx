import type { Earning } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/context/formatter-context';
import { formatRoute } from '@/utils/text/journey';

import { ListCard } from '../common/card';
import { Row, RowContent, WrappingRow } from '../common/row';
import { Text } from '../common/text';
import { getPaymentStatusHint } from './payment-status';

export const EarningRow = memo(function EarningRow({ earning }: { earning: Earning }) {
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  const completionTime = formatDateTime(earning.completed_at);
  const route = formatRoute(earning.journey_summary);
  const amount = formatMoney(earning.amount_minor, earning.currency);
  const status = getPaymentStatusHint(earning.payment_status);

  return (
    <ListCard
      accessibilityLabel={[completionTime, route, amount, status.text].join(', ')}
      onPress={() => navigation.navigate('Earning', { earning })}
    >
      <WrappingRow>
        <Text weight="semibold">{completionTime}</Text>
        <Text variant="heading">{amount}</Text>
      </WrappingRow>
      <Row style={styles.details}>
        <RowContent>
          <Text variant="small" color="secondaryText">
            {route}
          </Text>
        </RowContent>
        <Text variant="small" weight="medium" color={status.color}>
          {status.text}
        </Text>
      </Row>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start' },
});
