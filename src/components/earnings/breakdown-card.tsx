import type { Earning } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { translate } from '@/locales/translate';

import { Card, Divider } from '../common/card';
import { WrappingRow } from '../common/row';
import { Text } from '../common/text';

function BreakdownLine({ label, value, isTotal = false }: { label: string; value: string; isTotal?: boolean }) {
  return (
    <WrappingRow accessible aria-label={`${label}: ${value}`}>
      <Text color={isTotal ? 'text' : 'secondaryText'} weight={isTotal ? 'semibold' : 'regular'}>
        {label}
      </Text>
      <Text weight={isTotal ? 'semibold' : 'medium'}>{value}</Text>
    </WrappingRow>
  );
}

export function BreakdownCard({ earning }: { earning: Earning }) {
  const { formatDateTime, formatMoney } = useFormatter();
  const { pickup_time, fare_minor, currency } = earning.journey_summary;

  return (
    <Card>
      <BreakdownLine label={translate('common.fields.pickup_time')} value={formatDateTime(pickup_time)} />
      <BreakdownLine label={translate('common.status.completed')} value={formatDateTime(earning.completed_at)} />
      <BreakdownLine label={translate('common.fields.fare_minor')} value={formatMoney(fare_minor, currency)} />
      <Divider />
      <BreakdownLine
        label={translate('earnings.amount')}
        value={formatMoney(earning.amount_minor, earning.currency)}
        isTotal
      />
    </Card>
  );
}
