import { StyleSheet, View } from 'react-native';

import type { EarningsTotal } from '@/api-client/queries/earnings';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useEarningsTotals } from '@/hooks/earnings/use-earnings-totals';
import { useOperator } from '@/hooks/use-account';
import { translate } from '@/locales/translate';

import { Card } from '../common/card';
import { Hint } from '../common/hint';
import { Text } from '../common/text';

function TotalCard({ title, total, isStale }: { title: string; total: EarningsTotal | undefined; isStale: boolean }) {
  const { formatMoney } = useFormatter();
  const amount = total && formatMoney(total.amountMinor, total.currency);
  const detail = total
    ? translate('earnings.journeyCount', { count: total.journeyCount })
    : translate(isStale ? 'earnings.totalUnavailable' : 'common.loading');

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

export function EarningsTotals() {
  const { formatTimePhrase } = useFormatter();
  const { currency } = useOperator();
  const { weekTotal, monthTotal, fetchedAtMs, isStale } = useEarningsTotals();

  return (
    <>
      <View style={styles.cards}>
        <TotalCard title={translate('earnings.thisWeek')} total={weekTotal} isStale={isStale} />
        <TotalCard title={translate('earnings.thisMonth')} total={monthTotal} isStale={isStale} />
      </View>
      <Text variant="caption" color="secondaryText">
        {translate('earnings.totalsHelp', { currency })}
      </Text>
      {isStale && fetchedAtMs !== undefined && (
        <Hint
          icon="time-outline"
          text={translate('earnings.totalsUpdated', { timePhrase: formatTimePhrase(fetchedAtMs) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // Two cards share a row equally, and a card whose amount is wider takes a row of its own.
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: SPACING.xs },
});
