import type { NotificationTarget } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getJobsListParams } from './routes';

/** Returns a function that opens the subject of a notification or a toast. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();

  return useCallback(
    (target) => {
      switch (target.type) {
        case 'offer':
          return navigation.navigate('Offer', { offerId: target.offer_id });
        case 'journey_removed':
          // The journey may no longer be readable. Its notice is at the top of Assigned.
          return navigation.navigate('Tabs', getJobsListParams('Assigned'), { pop: true });
        case 'dispatch':
          return navigation.navigate('DispatchJourney', { journeyId: target.journey_id }, { pop: true });
        default:
          return navigation.navigate('Journey', { journeyId: target.journey_id }, { pop: true });
      }
    },
    [navigation],
  );
}
