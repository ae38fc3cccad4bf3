import { EmailSchema } from '@landau/domain';
import { useState } from 'react';
import * as v from 'valibot';

import { AuthScreen } from '@/components/auth/auth-screen';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { ErrorHint } from '@/components/common/hint';
import { TextField } from '@/components/common/text-field';
import { useCodeRequest, useIsUnauthorised } from '@/hooks/auth/use-sign-in';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';
import type { AuthScreenProps } from '@/navigation/routes';
import { getErrorText } from '@/utils/text/error';

export function EmailScreen({ navigation }: AuthScreenProps<'Email'>) {
  const isUnauthorised = useIsUnauthorised();
  const codeRequest = useCodeRequest();
  const [emailText, setEmailText] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  useAnnouncement(isUnauthorised ? translate('auth.notAuthorised') : null);

  function changeEmail(text: string): void {
    setEmailText(text);
    setIsEmailInvalid(false);
  }

  function submitEmail(): void {
    const email = v.safeParse(EmailSchema, emailText);
    setIsEmailInvalid(!email.success);
    if (email.success) codeRequest.mutate(email.output, { onSuccess: (params) => navigation.navigate('Code', params) });
  }

  return (
    <AuthScreen
      title={translate('auth.emailTitle')}
      description={translate('auth.emailHelp')}
      footer={<Button label={translate('auth.sendCode')} isPending={codeRequest.isPending} onPress={submitEmail} />}
    >
      {isUnauthorised && (
        <Banner
          tone="warning"
          icon="lock-closed"
          title={translate('auth.notAuthorised')}
          body={translate('auth.notAuthorisedHelp')}
        />
      )}
      <TextField
        label={translate('auth.emailLabel')}
        placeholder={translate('auth.emailPlaceholder')}
        value={emailText}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        error={isEmailInvalid ? translate('auth.emailInvalid') : null}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <ErrorHint text={getErrorText(codeRequest.error)} />
    </AuthScreen>
  );
}
