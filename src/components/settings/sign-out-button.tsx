import { useServices } from '@/context/services-context';
import { useRequest } from '@/hooks/use-request';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';

export function SignOutButton() {
  const signOut = useRequest(useServices().session.signOut);

  return (
    <Button
      label={translate('settings.signOut')}
      variant="outline"
      isPending={signOut.isPending}
      onPress={signOut.run}
    />
  );
}
