import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useServices } from '@/context/services-context';
import { openJobsList } from '@/navigation/routes';

import { useResultDismissal, useNewResults } from './use-offer-answers';
import { useOpenOffers } from './use-open-offers';

/** A result that was on screen for less than this when the driver left has not been read. */
const MIN_READ_TIME_MS = 800;

/** Closes Offer detail when an answer succeeds while the driver watches. Leaving marks the result on screen as seen. */
export function useOfferExit(offerId: string): void {
  const navigation = useNavigation();
  const { clock, lifecycle } = useServices();
  const markResultSeen = useResultDismissal();
  const hasOtherOffers = useOpenOffers().data?.some(({ id }) => id !== offerId);
  const resultTimeRef = useRef(0);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const isResultRead = clock.getTime() - resultTimeRef.current >= MIN_READ_TIME_MS;
        if (isResultRead && navigation.isFocused()) markResultSeen(offerId);
      }),
    [navigation, clock, markResultSeen, offerId],
  );

  useNewResults((results) => {
    const result = results.find(({ offer_id }) => offer_id === offerId);
    if (!result) return;
    resultTimeRef.current = clock.getTime();
    const hasSucceeded = result.phase === 'accepted' || result.phase === 'declined';
    if (!hasSucceeded || !navigation.isFocused() || !lifecycle.isInForeground()) return;

    markResultSeen(offerId);
    if (result.phase === 'declined') navigation.goBack();
    else if (hasOtherOffers) openJobsList(navigation, 'Offers');
    else openJobsList(navigation, 'Assigned', result.offer?.journey_id);
  });
}
