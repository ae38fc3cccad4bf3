import type { NotificationTarget } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

// Without this, an open route is moved to the top of the stack, and react-native-screens mishandles the reordering.
const POP_TO_ROUTE = { pop: true };

/** Returns a function that opens the subject of a notification or a toast. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();

  return useCallback(
    (target) => {
      switch (target.type) {
        case 'offer':
          return navigation.navigate('Offer', { offerId: target.offer_id }, POP_TO_ROUTE);
        case 'journey_removed':
          // The journey may no longer be readable.
          return navigation.navigate('Changes', undefined, POP_TO_ROUTE);
        case 'message':
          return navigation.navigate('Messages', { journeyId: target.journey_id }, POP_TO_ROUTE);
        case 'dispatch':
          return navigation.navigate('DispatchJourney', { journeyId: target.journey_id }, POP_TO_ROUTE);
        default:
          return navigation.navigate('Journey', { journeyId: target.journey_id }, POP_TO_ROUTE);
      }
    },
    [navigation],
  );
}
