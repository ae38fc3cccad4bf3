import { Button } from '@/components/common/button';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { useServices } from '@/context/services-context';
import { useRequest } from '@/hooks/use-request';
import { translate } from '@/locales/translate';

export function SettingsScreen() {
  const signOut = useRequest(useServices().session.signOut);

  return (
    <Screen type="tab" title={translate('common.tabs.settings')}>
      <ScrollContent>
        <Button
          label={translate('settings.signOut')}
          variant="outline"
          isPending={signOut.isPending}
          onPress={signOut.run}
        />
      </ScrollContent>
    </Screen>
  );
}
