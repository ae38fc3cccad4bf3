import { PAYMENT_STATUSES } from '@landau/domain';

import type { PaymentStatusFilter } from '@/api-client/queries/earnings';
import { translate } from '@/locales/translate';

import { ListHeader } from '../common/list-header';
import { OptionPicker } from '../common/option-picker';
import { WrappingRow } from '../common/row';
import { SectionHeading } from '../common/section-heading';
import { EarningsTotals } from './earnings-totals';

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
  return (
    <ListHeader>
      <EarningsTotals />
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
    </ListHeader>
  );
}
