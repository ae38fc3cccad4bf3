import type { Offer } from '@landau/domain';

import type { OfferStatus } from '@/hooks/jobs/use-offer-decision';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';

import { Banner, type BannerProps } from '../common/banner';
import { Button } from '../common/button';

function getBannerProps(status: OfferStatus): BannerProps | null {
  switch (status.type) {
    case 'checking':
      return { icon: 'sync', title: translate('jobs.offer.checking'), body: translate('jobs.offer.checkingHelp') };
    case 'still_open':
      return { tone: 'warning', title: translate('jobs.offer.stillOpen'), body: translate('jobs.offer.stillOpenHelp') };
    case 'accepted':
      return { tone: 'success', title: translate('jobs.offer.accepted'), body: translate('jobs.offer.acceptedHelp') };
    case 'unavailable':
      return {
        title: translate('jobs.offer.unavailable'),
        body: status.reason ? translate(`jobs.offer.unavailableReasons.${status.reason}`) : undefined,
      };
    default:
      return null;
  }
}

interface OfferStatusBannerProps {
  offer: Offer;
  status: OfferStatus;
  onOpenOffer(offerId: string): void;
  onOpenJourney(journeyId: string): void;
}

export function OfferStatusBanner({ offer, status, onOpenOffer, onOpenJourney }: OfferStatusBannerProps) {
  const bannerProps = getBannerProps(status);
  const replacementId = offer.replaced_by;
  useAnnouncement(bannerProps?.title);

  if (!bannerProps) return null;
  return (
    <Banner {...bannerProps}>
      {status.type === 'accepted' && (
        <Button
          label={translate('jobs.offer.viewJourney')}
          variant="soft"
          size="compact"
          onPress={() => onOpenJourney(offer.journey_id)}
        />
      )}
      {status.type === 'unavailable' && replacementId !== null && (
        <Button
          label={translate('jobs.offer.viewReplacement')}
          variant="soft"
          size="compact"
          onPress={() => onOpenOffer(replacementId)}
        />
      )}
    </Banner>
  );
}
