import { useServices } from '@/context/services-context';
import { useLocationPermission } from '@/hooks/trip/use-location-permission';
import { translate } from '@/locales/translate';
import type { LocationPermission } from '@/services/location-service';
import { getLocationProblem } from '@/services/trip/location-problem';

import { Banner, type BannerProps } from '../common/banner';
import { Button } from '../common/button';
import { formatLocationSteps } from '../trip/location-warning';
import { SettingsSection } from './settings-section';

function describePermission(permission: LocationPermission | null): BannerProps {
  if (permission === null) return { title: translate('settings.location.unknown') };

  const problem = getLocationProblem(permission);
  if (problem === null) {
    return {
      tone: 'success',
      title: translate('settings.location.granted'),
      body: translate('settings.location.grantedHelp'),
    };
  }
  if (problem === 'denied' && permission.foreground === 'requestable') {
    return { title: translate('settings.location.requestable'), body: translate('settings.location.requestableHelp') };
  }
  return {
    tone: 'warning',
    title: translate(`trip.permission.problems.${problem}`),
    body: formatLocationSteps(problem),
  };
}

export function LocationSection() {
  const { linking } = useServices();
  const permission = useLocationPermission();

  return (
    <SettingsSection title={translate('settings.location.title')}>
      <Banner {...describePermission(permission)}>
        <Button
          label={translate('settings.location.openSettings')}
          variant="outline"
          size="compact"
          onPress={() => linking.openSystemSettings().catch(console.error)}
        />
      </Banner>
    </SettingsSection>
  );
}
