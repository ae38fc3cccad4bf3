import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import { openJobsList } from '@/navigation/routes';

import { useResultDismissal, useNewResults } from './use-offer-answers';
import { useOpenOffers } from './use-open-offers';

/** Closes Offer detail when an answer succeeds while the driver watches. Leaving marks the result on screen as seen. */
export function useOfferExit(offerId: string): void {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const markResultSeen = useResultDismissal();
  const hasOtherOffers = useOpenOffers().data?.some(({ id }) => id !== offerId);

  useEffect(
    () => navigation.addListener('beforeRemove', () => navigation.isFocused() && markResultSeen(offerId)),
    [navigation, markResultSeen, offerId],
  );

  useNewResults((results) => {
    const result = results.find(({ offer_id }) => offer_id === offerId);
    if (!result || !navigation.isFocused() || !lifecycle.isInForeground()) return;
    if (result.phase === 'declined') navigation.goBack();
    else if (result.phase === 'accepted' && hasOtherOffers) openJobsList(navigation, 'Offers');
    else if (result.phase === 'accepted') openJobsList(navigation, 'Assigned', result.offer?.journey_id);
  });
}
