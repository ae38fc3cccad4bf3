import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { AccountCard } from '@/components/settings/account-card';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { LocationSection } from '@/components/settings/location-section';
import { NotificationsSection } from '@/components/settings/notifications-section';
import { ReminderSection } from '@/components/settings/reminder-section';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { translate } from '@/locales/translate';

export function SettingsScreen() {
  return (
    <Screen type="tab" title={translate('common.tabs.settings')}>
      <ScrollContent>
        <AccountCard />
        <NotificationsSection />
        <ReminderSection />
        <AppearanceSection />
        <LocationSection />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
