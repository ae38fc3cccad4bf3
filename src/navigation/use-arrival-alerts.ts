import { isOfferOpen } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { createUnacknowledgedNoticesQuery } from '@/api-client/queries/change-notices';
import { createPendingOffersQuery } from '@/api-client/queries/offers';
import { useFormatter } from '@/context/formatter-context';
import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';
import { useNewItemsListener } from '@/hooks/use-new-items-listener';
import { translate } from '@/locales/translate';
import { describeNotice, formatRouteAndTime } from '@/utils/notice-text';
import { showToast } from '@/utils/toast';

import { getJobsListParams } from './routes';
import { useOpenTarget } from './use-open-target';

/** Gives a toast, a haptic and an announcement for each offer or change notice that arrives in the open app. */
export function useArrivalAlerts(): void {
  const { clock, haptics } = useServices();
  const { userId } = useRuntime();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();

  useNewItemsListener(createPendingOffersQuery(userId), (newOffers) => {
    const [offer, ...otherOffers] = newOffers.filter((newOffer) => isOfferOpen(newOffer, clock.getTime()));
    if (!offer) return;
    haptics.playFeedback('success');
    if (otherOffers.length > 0) {
      return showToast({
        title: translate('jobs.offer.arrivedMany', { offerCount: otherOffers.length + 1 }),
        onPress: () => navigation.navigate('Tabs', getJobsListParams('Offers'), { pop: true }),
      });
    }
    const summary = offer.journey_summary;
    showToast({
      title: translate('jobs.offer.arrived', { fare: formatter.formatMoney(summary.fare_minor, summary.currency) }),
      body: formatRouteAndTime(summary, formatter),
      onPress: () => openTarget({ type: 'offer', offer_id: offer.id }),
    });
  });

  useNewItemsListener(createUnacknowledgedNoticesQuery(userId), (newNotices) => {
    const onlyNotice = newNotices.length === 1 ? newNotices[0] : undefined;
    const description = onlyNotice && describeNotice(onlyNotice, formatter);
    haptics.playFeedback('warning');
    showToast({
      title: description?.title ?? translate('jobs.noticeCount', { count: newNotices.length }),
      body: description?.subtitle,
      onPress: () => navigation.navigate('Tabs', getJobsListParams('Assigned'), { pop: true }),
    });
  });
}
