import type { JourneySummary } from '@landau/domain';
import { Platform } from 'react-native';

import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { formatMapTarget, getRouteUrl } from '@/utils/navigation-apps';
import { showToast } from '@/utils/toast';

/** Opens a route in the phone's map app. */
export function useRouteLink() {
  const { linking } = useServices();

  function openRoute(origin: string, destination: string): void {
    linking
      .openUrl(getRouteUrl(origin, destination, Platform.OS))
      .catch(() => showToast({ tone: 'warning', title: translate('schedule.routeFailed') }));
  }

  return {
    openJourneyRoute: (journey: JourneySummary) =>
      openRoute(formatMapTarget(journey, 'pickup'), formatMapTarget(journey, 'dest')),
    openGapRoute: (from: JourneySummary, to: JourneySummary) =>
      openRoute(formatMapTarget(from, 'dest'), formatMapTarget(to, 'pickup')),
  };
}
