import type { Profile } from '@landau/domain';
import { useState } from 'react';
import * as v from 'valibot';

import { useCallable } from '@/hooks/use-callable';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import { DriverFormSchema } from '@/utils/dispatch/driver-form';
import { getErrorText } from '@/utils/text/error';
import { showToast } from '@/utils/toast';

import { Button } from '../common/button';
import { TextField } from '../common/text-field';
import { DiscardGuard } from './discard-guard';

export function DriverNameForm({ driver }: { driver: Profile }) {
  const submission = useCallable('updateDriver');
  const isOffline = useIsOffline();
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? driver.display_name;
  const nameError = v.safeParse(DriverFormSchema.entries.display_name, name).issues?.[0].message;
  const isDirty = name.trim() !== driver.display_name;

  function saveName(): void {
    const onSuccess = () => showToast({ title: translate('dispatch.drivers.renamed'), tone: 'success' });
    submission.mutate({ driver_id: driver.id, display_name: name }, { onSuccess });
  }

  return (
    <>
      <TextField
        label={translate('dispatch.drivers.labels.display_name')}
        value={name}
        onChangeText={setTypedName}
        error={isDirty ? (nameError ?? getErrorText(submission.error)) : null}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {isDirty && (
        <Button
          label={translate('dispatch.drivers.rename')}
          isDisabled={isOffline || nameError !== undefined}
          isPending={submission.isPending}
          onPress={saveName}
        />
      )}
      <DiscardGuard isDirty={isDirty} />
    </>
  );
}
