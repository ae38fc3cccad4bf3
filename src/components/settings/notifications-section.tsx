import { useServices } from '@/context/services-context';
import { usePreferenceUpdate, usePushStatus } from '@/hooks/settings/use-preferences';
import { useProfile } from '@/hooks/use-account';
import { translate } from '@/locales/translate';

import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { Card } from '../common/card';
import { SettingsSection } from './settings-section';
import { SwitchRow } from './switch-row';

export function NotificationsSection() {
  const { linking } = useServices();
  const updatePreferences = usePreferenceUpdate();
  const status = usePushStatus();
  const profile = useProfile();

  return (
    <SettingsSection title={translate('settings.notifications.title')}>
      <Card>
        <SwitchRow
          label={translate('settings.notifications.offers')}
          description={translate('settings.notifications.offersHelp')}
          isChecked={profile.notify_offers}
          onChange={(isChecked) => updatePreferences({ notify_offers: isChecked })}
        />
      </Card>
      {status === 'blocked' && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title={translate('settings.notifications.blocked')}
          body={translate('settings.notifications.blockedHelp')}
        >
          <Button
            label={translate('settings.notifications.openSettings')}
            variant="outline"
            size="compact"
            onPress={() => linking.openSystemSettings().catch(console.error)}
          />
        </Banner>
      )}
      {(status === 'no_token' || status === 'not_configured') && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title={translate('settings.notifications.notSetUp')}
          body={translate(`settings.notifications.notSetUpHelp.${status}`)}
        />
      )}
    </SettingsSection>
  );
}
