import type { Coordinates } from '@landau/domain';
import { Platform } from 'react-native';

import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { showToast } from '@/utils/toast';

/** Returns a function that shows a position as a pin in the phone's map app. */
export function usePositionLink(): (coordinates: Coordinates) => void {
  const { linking } = useServices();

  return ({ lat, lng }) => {
    // toFixed avoids exponent notation for a longitude near the prime meridian.
    const pair = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    linking
      .openUrl(Platform.OS === 'ios' ? `https://maps.apple.com/?ll=${pair}&q=${pair}` : `geo:0,0?q=${pair}`)
      .catch(() => showToast({ tone: 'warning', title: translate('journeyForm.position.mapFailed') }));
  };
}
