import { Controller, useForm } from 'react-hook-form';

import { isRefusal } from '@/api-client/errors';
import { Hint } from '@/components/common/hint';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { TextField } from '@/components/common/text-field';
import { DiscardGuard } from '@/components/dispatch/discard-guard';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { useCallable } from '@/hooks/use-callable';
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
  const submission = useCallable('createDriver');
  const form = useForm<DriverFormValues>({
    defaultValues: { display_name: '', email: '' },
    resolver: (values) => resolveFormValues(DriverFormSchema, values),
  });

  function createDriver(values: DriverFormValues): void {
    submission.mutate(values, {
      onSuccess() {
        showToast({ title: translate('dispatch.drivers.added', { name: values.display_name }), tone: 'success' });
      },
      onError(error) {
        if (!isRefusal(error, 'email_in_use')) return;
        form.setError('email', { message: translate('dispatch.drivers.emailInUse') });
      },
    });
  }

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
        errorText={isRefusal(submission.error, 'email_in_use') ? null : getErrorText(submission.error)}
        isPending={submission.isPending || submission.isSuccess}
        onPress={form.handleSubmit(createDriver)}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSaved={submission.isSuccess} onSaved={navigation.goBack} />
    </Screen>
  );
}
