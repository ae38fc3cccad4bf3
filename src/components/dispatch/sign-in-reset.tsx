import type { Profile } from '@landau/domain';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useCallable } from '@/hooks/use-callable';
import { translate } from '@/locales/translate';
import { getErrorText } from '@/utils/text/error';

import { ActionRow } from '../common/action-row';
import { Card } from '../common/card';
import { ErrorHint, Hint } from '../common/hint';
import { Text } from '../common/text';

/** Lets an owner end the rate limit of a driver's sign-in codes, which anyone who knows the address can reach. */
export function SignInReset({ driver }: { driver: Profile }) {
  const reset = useCallable('resetSignInLimits');
  const successText = reset.isSuccess ? translate('auth.limitReset.done', { name: driver.display_name }) : null;
  useAnnouncement(successText);

  return (
    <Card>
      <ActionRow
        icon="key-outline"
        label={translate('auth.limitReset.action')}
        isPending={reset.isPending}
        onPress={() => reset.mutate({ driver_id: driver.id })}
      />
      {successText ? (
        <Hint icon="checkmark-circle" color="success" text={successText} />
      ) : (
        <Text variant="small" color="secondaryText">
          {translate('auth.limitReset.help')}
        </Text>
      )}
      <ErrorHint text={getErrorText(reset.error)} />
    </Card>
  );
}
