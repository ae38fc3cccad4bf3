import { EmailSchema } from '@landau/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';

import { AuthScreen } from '@/components/auth/auth-screen';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { ErrorHint } from '@/components/common/hint';
import { TextField } from '@/components/common/text-field';
import { useServices } from '@/context/services-context';
import { useSignInActions } from '@/hooks/auth/use-sign-in-actions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';
import type { AuthScreenProps } from '@/navigation/routes';
import { getErrorText } from '@/utils/text/error';

export function EmailScreen({ navigation }: AuthScreenProps<'Email'>) {
  const isUnauthorised = useStore(useServices().session.store, (state) => state.status === 'not_authorised');
  const { requestCode } = useSignInActions();
  const [emailText, setEmailText] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  useAnnouncement(isUnauthorised ? translate('auth.notAuthorised') : null);

  const submission = useExclusiveMutation(async () => {
    const email = v.safeParse(EmailSchema, emailText);
    setIsEmailInvalid(!email.success);
    if (!email.success) return;
    const { resendTimeMs } = await requestCode(email.output);
    navigation.navigate('Code', { email: email.output, resendTimeMs });
  });

  return (
    <AuthScreen title={translate('auth.emailTitle')} description={translate('auth.emailHelp')}>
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
        value={emailText}
        onChangeText={setEmailText}
        onSubmitEditing={() => submission.mutate()}
        error={isEmailInvalid ? translate('auth.emailInvalid') : null}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <ErrorHint text={getErrorText(submission.error)} />
      <Button label={translate('auth.sendCode')} isPending={submission.isPending} onPress={submission.mutate} />
    </AuthScreen>
  );
}
