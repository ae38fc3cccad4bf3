import { CODE_LENGTH, CODE_RESEND_INTERVAL_MS } from '@landau/domain';
import { useState } from 'react';

import { isRefusal } from '@/api-client/errors';
import { AuthScreen } from '@/components/auth/auth-screen';
import { CodeInput } from '@/components/auth/code-input';
import { RateLimitBanner } from '@/components/auth/rate-limit-banner';
import { Button } from '@/components/common/button';
import { ErrorHint, Hint } from '@/components/common/hint';
import { useCodeRequest, useSignIn } from '@/hooks/auth/use-sign-in';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import type { AuthScreenProps } from '@/navigation/routes';
import { formatCountdown } from '@/utils/text/duration';
import { getErrorText } from '@/utils/text/error';

function getCodeErrorText(error: unknown): string | null {
  const wasLastAttempt = isRefusal(error, 'code_invalid') && error.details.was_last_attempt;
  return wasLastAttempt ? translate('common.refusals.attempts_exceeded') : getErrorText(error);
}

/** A longer wait has no countdown and leaves the button enabled, because an owner can end it at any time. */
function formatResendCountdown(remainingMs: number): string | null {
  return remainingMs > 0 && remainingMs <= CODE_RESEND_INTERVAL_MS ? formatCountdown(remainingMs) : null;
}

export function CodeScreen({ navigation, route }: AuthScreenProps<'Code'>) {
  const { email, isRateLimited, resendTimeMs } = route.params;
  const codeRequest = useCodeRequest();
  const signIn = useSignIn(email);
  const [code, setCode] = useState('');
  const [isCodeIncomplete, setIsCodeIncomplete] = useState(false);
  const resendCountdown = useClockValue((nowMs) => formatResendCountdown(resendTimeMs - nowMs));
  const resendConfirmation = codeRequest.data?.isRateLimited === false ? translate('auth.resent') : null;
  useAnnouncement(resendConfirmation);

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) return setIsCodeIncomplete(true);
    signIn.mutate(submittedCode, {
      onSuccess({ isAuthorised }) {
        if (!isAuthorised) navigation.popTo('Email');
      },
    });
  }

  function changeCode(newCode: string): void {
    // The result of a running request must describe the digits on screen.
    if (signIn.isPending) return;
    setCode(newCode);
    setIsCodeIncomplete(false);
    signIn.reset();
    if (newCode.length === CODE_LENGTH && newCode !== code) submitCode(newCode);
  }

  function requestNewCode(): void {
    changeCode('');
    codeRequest.mutate(email, { onSuccess: (params) => navigation.setParams(params) });
  }

  const codeError = isCodeIncomplete ? translate('auth.codeIncomplete') : getCodeErrorText(signIn.error);
  return (
    <AuthScreen
      hasBackButton
      title={translate('auth.codeTitle')}
      description={translate(isRateLimited ? 'auth.rateLimit.codeHelp' : 'auth.codeHelp', { email })}
      footer={
        <Button
          label={translate('auth.signIn')}
          isPending={signIn.isPending}
          isDisabled={codeRequest.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      {isRateLimited && <RateLimitBanner resendTimeMs={resendTimeMs} />}
      {resendConfirmation && <Hint icon="checkmark-circle" color="success" text={resendConfirmation} />}
      {/* The keyboard would scroll the banner out of view on a small phone. */}
      <CodeInput code={code} hasError={codeError !== null} autoFocus={!isRateLimited} onChangeCode={changeCode} />
      <ErrorHint text={codeError} />
      <Button
        label={resendCountdown ? translate('auth.resendIn', { duration: resendCountdown }) : translate('auth.resend')}
        variant="link"
        size="compact"
        isPending={codeRequest.isPending}
        isDisabled={resendCountdown !== null || signIn.isPending}
        onPress={requestNewCode}
      />
      <ErrorHint text={getErrorText(codeRequest.error)} />
    </AuthScreen>
  );
}
