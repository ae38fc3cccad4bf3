import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { isRefusal } from '@/api-client/errors';
import { Hint } from '@/components/common/hint';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { TextField } from '@/components/common/text-field';
import { DiscardGuard } from '@/components/dispatch/discard-guard';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { useRuntime } from '@/context/runtime-context';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { DriverFormSchema, type DriverFormValues } from '@/utils/dispatch/driver-form';
import { resolveFormValues } from '@/utils/dispatch/form-resolver';
import { getErrorText } from '@/utils/text/error';
import { showToast } from '@/utils/toast';

const FIELDS = [
  { name: 'display_name', autoCapitalize: 'words' },
  { name: 'email', autoCapitalize: 'none', keyboardType: 'email-address' },
] as const;

export function NewDriverScreen({ navigation }: RootScreenProps<'NewDriver'>) {
  const { callFunction } = useRuntime();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<DriverFormValues>({
    defaultValues: { display_name: '', email: '' },
    resolver: (values) => resolveFormValues(DriverFormSchema, values),
  });

  async function createDriver(values: DriverFormValues): Promise<void> {
    try {
      await callFunction('createDriver', values);
      showToast({ title: translate('dispatch.drivers.added', { name: values.display_name }) });
      setIsSaved(true);
    } catch (error) {
      if (!isRefusal(error, 'email_in_use')) throw error;
      form.setError('email', { message: translate('dispatch.drivers.emailInUse') });
    }
  }
  const submission = useExclusiveMutation(form.handleSubmit(createDriver));

  return (
    <Screen title={translate('dispatch.drivers.newTitle')}>
      <ScrollContent>
        {FIELDS.map(({ name, ...inputProps }) => (
          <Controller
            key={name}
            name={name}
            control={form.control}
            render={({ field, fieldState }) => (
              <TextField
                {...inputProps}
                label={translate(`dispatch.drivers.labels.${name}`)}
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
                autoComplete="off"
                autoCorrect={false}
              />
            )}
          />
        ))}
        <Hint icon="mail-outline" text={translate('dispatch.drivers.addHelp')} />
      </ScrollContent>
      <SubmitFooter
        label={translate('dispatch.drivers.save')}
        errorText={getErrorText(submission.error)}
        isPending={submission.isPending || isSaved}
        onPress={submission.mutate}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSaved={isSaved} onSaved={navigation.goBack} />
    </Screen>
  );
}
