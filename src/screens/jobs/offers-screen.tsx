import type { Offer } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { LiveList } from '@/components/common/live-list';
import { OfferRow } from '@/components/jobs/offer-row';
import { useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useOpenOffers } from '@/hooks/jobs/use-open-offers';
import { useIsOffline } from '@/hooks/use-is-offline';
import { translate } from '@/locales/translate';
import { sortOffers, type JobSortField } from '@/utils/job-sorting';

export function OffersScreen({ sortField }: { sortField: JobSortField }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const schedule = useSchedule();
  const { data: offers, error } = useOpenOffers();
  const sortedOffers = useMemo(() => offers && sortOffers(offers, sortField), [offers, sortField]);
  const openOffer = useCallback((offerId: string) => navigation.navigate('Offer', { offerId }), [navigation]);

  return (
    <LiveList<Offer>
      // A new order starts at the top.
      key={sortField}
      items={sortedOffers}
      hasFailed={error !== undefined}
      keyExtractor={(offer) => offer.id}
      renderItem={({ item }) => <OfferRow offer={item} schedule={schedule} onPress={openOffer} />}
      emptyState={{
        icon: 'file-tray-outline',
        title: translate('jobs.empty.offers'),
        body: translate(isOffline ? 'jobs.empty.offersOffline' : 'jobs.empty.offersHelp'),
      }}
    />
  );
}
