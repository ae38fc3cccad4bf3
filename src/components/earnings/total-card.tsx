import type { TimeRange } from '@landau/domain';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useEarningsTotal } from '@/hooks/earnings/use-earnings-total';
import { translate } from '@/locales/translate';

import { Card } from '../common/card';
import { Text } from '../common/text';

interface TotalCardProps {
  title: string;
  range: TimeRange;
  currency: string;
}

export function TotalCard({ title, range, currency }: TotalCardProps) {
  const { formatMoney } = useFormatter();
  const { total, isUnavailable } = useEarningsTotal(range, currency);
  const amount = total && formatMoney(total.amountMinor, currency);
  const detail = total
    ? translate('earnings.journeyCount', { count: total.journeyCount })
    : translate(isUnavailable ? 'earnings.totalUnavailable' : 'common.loading');

  return (
    <Card accessible aria-label={[title, amount, detail].filter(Boolean).join(', ')} style={styles.card}>
      <Text variant="small" weight="medium" color="primary">
        {title}
      </Text>
      <Text variant="title">{amount ?? '–'}</Text>
      <Text variant="small" color="secondaryText">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two cards share a row equally, and a card whose amount is wider takes a row of its own.
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: SPACING.xs },
});
