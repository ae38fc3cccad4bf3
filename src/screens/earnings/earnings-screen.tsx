import type { Earning } from '@landau/domain';
import { useState } from 'react';

import type { PaymentStatusFilter } from '@/api-client/queries/earnings';
import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { EarningRow } from '@/components/earnings/earning-row';
import { EarningsHeader } from '@/components/earnings/earnings-header';
import { useEarnings } from '@/hooks/earnings/use-earnings';
import { translate } from '@/locales/translate';

export function EarningsScreen() {
  const [statusFilter, setStatusFilter] = useState<PaymentStatusFilter>('all');
  const { data: earnings, error, isLoadingMore, loadMore } = useEarnings(statusFilter);

  return (
    <Screen type="tab" title={translate('common.tabs.earnings')}>
      <LiveList<Earning>
        items={earnings}
        error={error}
        isLoadingMore={isLoadingMore}
        onEndReached={loadMore}
        keyExtractor={(earning) => earning.id}
        renderItem={({ item: earning }) => <EarningRow earning={earning} />}
        ListHeaderComponent={<EarningsHeader statusFilter={statusFilter} onSelectFilter={setStatusFilter} />}
        emptyState={{
          icon: 'wallet-outline',
          title: translate(`earnings.empty.${statusFilter}`),
          body: translate(statusFilter === 'all' ? 'earnings.emptyHelp' : 'earnings.emptyFilterHelp'),
        }}
      />
    </Screen>
  );
}
