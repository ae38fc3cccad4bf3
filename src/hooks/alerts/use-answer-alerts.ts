import { useNavigation } from '@react-navigation/native';

import { useFormatter } from '@/context/formatter-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { openJobsList } from '@/navigation/routes';
import { formatTimeAndPickup } from '@/utils/text/journey';

import { useNewResults } from '../offers/use-offer-answers';
import { useSubjectToast } from '../use-toast';

/** Draws attention to each new result of an accept or decline, whichever screen is open when it becomes known. */
export function useAnswerAlerts(): void {
  const { haptics } = useServices();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const showSubjectToast = useSubjectToast();

  useNewResults(([{ offer_id: offerId, offer, phase }]) => {
    const isAccepted = phase === 'accepted';
    const subject = `answer/${offer?.journey_id}` as const;
    const text = {
      title: translate(`offers.results.${phase}`),
      body: offer && formatTimeAndPickup(offer.journey_summary, formatter),
    };
    if (phase === 'declined') return showSubjectToast([subject], text);

    const tone = isAccepted ? 'success' : 'warning';
    haptics.playFeedback(tone);
    showSubjectToast([subject], {
      ...text,
      tone,
      onPress: () =>
        isAccepted
          ? openJobsList(navigation, 'Assigned', offer?.journey_id)
          : navigation.navigate('Offer', { offerId }, { pop: true }),
    });
  });
}
