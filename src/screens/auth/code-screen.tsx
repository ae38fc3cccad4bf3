import { CODE_LENGTH } from '@landau/domain';
import { useState } from 'react';

import { AuthScreen } from '@/components/auth/auth-screen';
import { CodeInput } from '@/components/auth/code-input';
import { Button } from '@/components/common/button';
import { ErrorHint } from '@/components/common/hint';
import { useSignInActions } from '@/hooks/auth/use-sign-in-actions';
import { useClockValue } from '@/hooks/use-clock-value';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';
import type { AuthScreenProps } from '@/navigation/routes';
import { formatCountdown } from '@/utils/text/duration';
import { getErrorText } from '@/utils/text/error';
import { showToast } from '@/utils/toast';

export function CodeScreen({ navigation, route }: AuthScreenProps<'Code'>) {
  const { email, resendTimeMs } = route.params;
  const { requestCode, signIn } = useSignInActions();
  const [code, setCode] = useState('');
  const [isCodeIncomplete, setIsCodeIncomplete] = useState(false);
  const resendCountdown = useClockValue((nowMs) =>
    nowMs < resendTimeMs ? formatCountdown(resendTimeMs - nowMs) : null,
  );

  const submission = useExclusiveMutation(async (submittedCode: string) => {
    setIsCodeIncomplete(submittedCode.length < CODE_LENGTH);
    if (submittedCode.length < CODE_LENGTH) return;
    const { isAuthorised } = await signIn(email, submittedCode);
    if (!isAuthorised) navigation.popTo('Email');
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    setIsCodeIncomplete(false);
    submission.reset();
    if (newCode.length === CODE_LENGTH && newCode !== code) submission.mutate(newCode);
  }

  const resend = useExclusiveMutation(async () => {
    const response = await requestCode(email);
    navigation.setParams({ resendTimeMs: response.resendTimeMs });
    if (response.isSent) changeCode('');
    showToast({ title: translate(response.isSent ? 'auth.resent' : 'common.refusals.rate_limited') });
  });

  const codeError = isCodeIncomplete ? translate('auth.codeIncomplete') : getErrorText(submission.error);
  return (
    <AuthScreen hasBackButton title={translate('auth.codeTitle')} description={translate('auth.codeHelp', { email })}>
      <CodeInput code={code} hasError={codeError !== null} onChangeCode={changeCode} />
      <ErrorHint text={codeError} />
      <Button
        label={translate('auth.signIn')}
        isPending={submission.isPending}
        isDisabled={resend.isPending}
        onPress={() => submission.mutate(code)}
      />
      <Button
        label={resendCountdown ? translate('auth.resendIn', { duration: resendCountdown }) : translate('auth.resend')}
        variant="link"
        size="compact"
        isPending={resend.isPending}
        isDisabled={resendCountdown !== null || submission.isPending}
        onPress={resend.mutate}
      />
      <ErrorHint text={getErrorText(resend.error)} />
    </AuthScreen>
  );
}
