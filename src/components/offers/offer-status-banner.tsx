import type { Offer } from '@landau/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { OfferStatus } from '@/hooks/offers/use-offer-decision';
import { useOpenOffers } from '@/hooks/offers/use-open-offers';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';

import { Banner, type BannerProps } from '../common/banner';
import { Button } from '../common/button';

function getBannerProps(status: OfferStatus): BannerProps | null {
  switch (status.type) {
    case 'checking':
      return { icon: 'sync', title: translate('offers.checking'), body: translate('offers.checkingHelp') };
    case 'open':
      return { tone: 'warning', title: translate('offers.stillOpen'), body: translate('offers.stillOpenHelp') };
    case 'invalid':
      return { tone: 'warning', title: translate('offers.results.invalid'), body: translate('common.loadFailedHelp') };
    case 'accepted':
      return { tone: 'success', title: translate('offers.results.accepted') };
    case 'unavailable':
      return {
        title: translate('offers.results.unavailable'),
        body: status.reason ? translate(`offers.closedReasons.${status.reason}`) : undefined,
      };
    default:
      return null;
  }
}

export function OfferStatusBanner({ offer, status }: { offer: Offer; status: OfferStatus }) {
  const navigation = useNavigation();
  // `replaced_by` can name an offer that has itself been replaced.
  const liveOffer = useOpenOffers().data?.find(
    ({ id, journey_id }) => id !== offer.id && journey_id === offer.journey_id,
  );
  const bannerProps = getBannerProps(status);
  useAnnouncement(bannerProps?.title);

  if (!bannerProps) return null;
  return (
    <Banner {...bannerProps}>
      {status.type === 'accepted' && (
        <Button
          label={translate('offers.viewJourney')}
          variant="soft"
          size="compact"
          onPress={() => navigation.dispatch(StackActions.replace('Journey', { journeyId: offer.journey_id }))}
        />
      )}
      {status.type === 'unavailable' && liveOffer && (
        <Button
          label={translate('offers.viewReplacement')}
          variant="soft"
          size="compact"
          onPress={() => navigation.dispatch(StackActions.replace('Offer', { offerId: liveOffer.id }))}
        />
      )}
    </Banner>
  );
}
