import { PAYMENT_STATUSES } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import type { PaymentStatusFilter } from '@/api-client/queries/earnings';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useOperator } from '@/hooks/use-account';
import { translate } from '@/locales/translate';

import { OptionPicker } from '../common/option-picker';
import { WrappingRow } from '../common/row';
import { SectionHeading } from '../common/section-heading';
import { TotalCard } from './total-card';

const FILTER_OPTIONS: PaymentStatusFilter[] = ['all', ...PAYMENT_STATUSES];

function getFilterLabel(statusFilter: PaymentStatusFilter): string {
  return translate(`earnings.status.${statusFilter}`);
}

interface EarningsHeaderProps {
  statusFilter: PaymentStatusFilter;
  onSelectFilter(statusFilter: PaymentStatusFilter): void;
}

/** The totals, which count every payment status, above the filter of the list. */
export function EarningsHeader({ statusFilter, onSelectFilter }: EarningsHeaderProps) {
  const { calendar, today } = useFormatter();
  const { currency } = useOperator();
  const periods = [
    { title: translate('earnings.thisWeek'), range: calendar.getWeekRange(today) },
    { title: translate('earnings.thisMonth'), range: calendar.getMonthRange(today) },
  ];

  return (
    <View style={styles.header}>
      <View style={styles.totals}>
        {periods.map(({ title, range }) => (
          <TotalCard key={`${title}/${range.startMs}/${currency}`} title={title} range={range} currency={currency} />
        ))}
      </View>
      <WrappingRow>
        <SectionHeading title={translate('earnings.listTitle')} />
        <OptionPicker
          label={translate('earnings.filter.title')}
          accessibilityLabel={translate('earnings.filter.button', { option: getFilterLabel(statusFilter) })}
          icon="filter"
          options={FILTER_OPTIONS}
          selectedOption={statusFilter}
          getOptionLabel={getFilterLabel}
          onSelect={onSelectFilter}
        />
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
