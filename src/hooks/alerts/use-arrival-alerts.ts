import { useNavigation } from '@react-navigation/native';

import { useFormatter } from '@/context/formatter-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { openJobsList } from '@/navigation/routes';
import { formatTimeAndPickup } from '@/utils/text/journey';
import { describeNewOffer } from '@/utils/text/offer';

import { useChangeNotices } from '../jobs/use-change-notices';
import { useOpenOffers } from '../offers/use-open-offers';
import { useNewItems } from '../use-new-items';
import { useSubjectToast } from '../use-toast';

/** Draws attention to each offer that arrives in the open app. */
export function useOfferAlerts(): void {
  const { haptics } = useServices();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const showSubjectToast = useSubjectToast();

  useNewItems(
    useOpenOffers().data,
    ({ id }) => id,
    (offers) => {
      const [offer] = offers;
      haptics.playFeedback('success');
      showSubjectToast(
        offers.map(({ journey_id }) => `offer/${journey_id}` as const),
        offers.length > 1
          ? {
              title: translate('offers.arrivedMany', { offerCount: offers.length }),
              onPress: () => openJobsList(navigation, 'Offers'),
            }
          : {
              ...describeNewOffer(offer, formatter),
              onPress: () => navigation.navigate('Offer', { offerId: offer.id }, { pop: true }),
            },
      );
    },
  );
}

/** Draws attention to each change from dispatch that arrives in the open app. */
export function useNoticeAlerts(): void {
  const { haptics } = useServices();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const showSubjectToast = useSubjectToast();

  useNewItems(
    useChangeNotices().data,
    ({ noticeIds }) => String(noticeIds.at(-1)),
    (notices) => {
      const [notice] = notices;
      const text =
        notices.length > 1
          ? { title: translate('notices.count', { count: notices.length }) }
          : { title: translate(`notices.titles.${notice.type}`), body: formatTimeAndPickup(notice.summary, formatter) };
      haptics.playFeedback('warning');
      showSubjectToast(
        notices.map(({ journeyId }) => `notice/${journeyId}` as const),
        { ...text, tone: 'warning', onPress: () => navigation.navigate('Changes', undefined, { pop: true }) },
      );
    },
  );
}
