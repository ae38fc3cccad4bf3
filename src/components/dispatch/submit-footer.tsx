import type { ReactNode } from 'react';

import { useOfflineReason } from '@/hooks/dispatch/use-offline-reason';

import { Button, type ButtonProps } from '../common/button';
import { DisabledReason, ErrorHint } from '../common/hint';
import { ScreenFooter } from '../common/screen-frame';

interface SubmitFooterProps extends Pick<ButtonProps, 'label' | 'variant' | 'isPending' | 'onPress'> {
  errorText: string | null;
  disabledReason?: string | null;
  /** Sits above the button. */
  children?: ReactNode;
}

/** The main button of a screen that sends one request. */
export function SubmitFooter({ errorText, disabledReason = null, children, ...buttonProps }: SubmitFooterProps) {
  const reason = useOfflineReason() ?? disabledReason;

  return (
    <ScreenFooter>
      {children}
      <ErrorHint text={errorText} />
      <DisabledReason text={reason} />
      <Button {...buttonProps} isDisabled={reason !== null} />
    </ScreenFooter>
  );
}
