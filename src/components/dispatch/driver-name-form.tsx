import type { Profile } from '@landau/domain';
import { useState } from 'react';
import * as v from 'valibot';

import { useRuntime } from '@/context/runtime-context';
import { useIsOffline } from '@/hooks/use-connection';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';
import { DriverFormSchema } from '@/utils/dispatch/driver-form';
import { getErrorText } from '@/utils/text/error';
import { showToast } from '@/utils/toast';

import { Button } from '../common/button';
import { TextField } from '../common/text-field';
import { DiscardGuard } from './discard-guard';

export function DriverNameForm({ driver }: { driver: Profile }) {
  const { callFunction } = useRuntime();
  const isOffline = useIsOffline();
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? driver.display_name;
  const nameError = v.safeParse(DriverFormSchema.entries.display_name, name).issues?.[0].message;
  const isDirty = name.trim() !== driver.display_name;

  const submission = useExclusiveMutation(async () => {
    await callFunction('updateDriver', { driver_id: driver.id, display_name: name });
    showToast({ title: translate('dispatch.drivers.renamed') });
  });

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
          onPress={submission.mutate}
        />
      )}
      <DiscardGuard isDirty={isDirty} />
    </>
  );
}
