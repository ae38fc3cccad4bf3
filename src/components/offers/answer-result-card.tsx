import { useNavigation } from '@react-navigation/native';

import { useFormatter } from '@/context/formatter-context';
import { useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useOffer } from '@/hooks/offers/use-offer';
import { useResultDismissal } from '@/hooks/offers/use-offer-answers';
import { useOpenOffers } from '@/hooks/offers/use-open-offers';
import { translate, type TranslationKey } from '@/locales/translate';
import type { AnswerResult } from '@/services/offer-answers';
import { formatRouteAndTime } from '@/utils/text/journey';

import { AcknowledgeableCard, type AcknowledgeableCardProps } from '../jobs/acknowledgeable-card';

type ResultStyle = Pick<AcknowledgeableCardProps, 'icon' | 'color'> & {
  titleKey: TranslationKey;
  noteKey?: TranslationKey;
};

/** The result can be hours old, so its text also depends on what is true now. */
function getResultStyle({ phase }: AnswerResult, isOfferOpen: boolean, isJourneyAssigned: boolean): ResultStyle {
  const titleKey = `offers.results.${phase}` as const;
  if (isJourneyAssigned) return { icon: 'checkmark-circle', color: 'success', titleKey: 'offers.results.accepted' };
  if (phase === 'accepted')
    return {
      icon: 'information-circle',
      color: 'text',
      titleKey: 'offers.acceptArrived',
      noteKey: 'offers.notUnderAssigned',
    };
  if (phase === 'declined') return { icon: 'information-circle', color: 'text', titleKey };
  if (phase === 'unavailable') return { icon: 'warning', color: 'warning', titleKey };
  return {
    icon: 'warning',
    color: 'warning',
    titleKey,
    noteKey: isOfferOpen ? 'offers.stillOpen' : 'offers.results.unavailable',
  };
}

/** The outcome of an accept or decline that became known while the driver was not looking at its offer. */
export function AnswerResultCard({ result, index }: { result: AnswerResult; index: number }) {
  const { offer_id: offerId } = result;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const markResultSeen = useResultDismissal();
  const offer = useOffer(offerId).data ?? result.offer;
  const isOfferOpen = (useOpenOffers().data ?? []).some(({ id }) => id === offerId);
  const isJourneyAssigned = useSchedule().some(({ id }) => id === offer?.journey_id);
  const { titleKey, noteKey, ...style } = getResultStyle(result, isOfferOpen, isJourneyAssigned);

  return (
    <AcknowledgeableCard
      {...style}
      contentKey={`${offerId}/${titleKey}/${index}`}
      title={translate(titleKey)}
      description={[offer && formatRouteAndTime(offer.journey_summary, formatter), noteKey && translate(noteKey)]
        .filter(Boolean)
        .join('\n')}
      onOpen={() => navigation.navigate('Offer', { offerId })}
      onAcknowledge={() => markResultSeen(offerId)}
    />
  );
}
