import type { Coordinates } from '@landau/domain';
import { Platform } from 'react-native';

import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { getPinUrl } from '@/utils/navigation-apps';
import { showToast } from '@/utils/toast';

/** Returns a function that shows a position as a pin in the phone's map app. */
export function usePositionLink(): (coordinates: Coordinates) => void {
  const { linking } = useServices();

  return (coordinates) => {
    linking
      .openUrl(getPinUrl(coordinates, Platform.OS))
      .catch(() => showToast({ tone: 'warning', title: translate('journeyForm.position.mapFailed') }));
  };
}
