import type { Endpoint, Journey } from '@landau/domain';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/context/services-context';
import { getNavigationLinks } from '@/utils/navigation-apps';

import { useExclusiveMutation } from '../use-exclusive-mutation';

/** The state of the navigation sheet. `endpoint` is null while it is closed. */
export function useNavigationChoice(journey: Journey) {
  const { linking } = useServices();
  const [endpoint, setEndpoint] = useState<Endpoint | null>(null);
  const [installedFlags, setInstalledFlags] = useState<boolean[]>([]);
  const closeSheet = () => setEndpoint(null);
  const openLink = useExclusiveMutation((url: string) => linking.openUrl(url).then(closeSheet));
  // Derived on each render, so that an open sheet follows an edit of the address.
  const { systemLink, appLinks } = getNavigationLinks(journey, endpoint ?? 'pickup', Platform.OS);

  async function openSheet(targetEndpoint: Endpoint): Promise<void> {
    setInstalledFlags(await Promise.all(appLinks.map(({ url }) => linking.canOpenUrl(url).catch(() => false))));
    openLink.reset();
    setEndpoint(targetEndpoint);
  }

  const links = [...appLinks.filter((_link, index) => installedFlags[index]), systemLink];
  return { endpoint, links, openLink, openSheet, closeSheet };
}
