import { LIMITS } from '@landau/domain';
import { useState } from 'react';

import { useCallable } from '@/hooks/use-callable';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import { getErrorText, getLengthError } from '@/utils/text/error';

import { Button, ButtonRow } from '../common/button';
import { DisabledReason, ErrorHint } from '../common/hint';
import { TextField } from '../common/text-field';

interface ReassignmentFormProps {
  journeyId: string;
  /** Held by the parent, so that closing the sheet does not discard it. */
  initialReason: string;
  onChangeReason(reason: string): void;
  onClose(): void;
}

export function ReassignmentForm({ journeyId, initialReason, onChangeReason, onClose }: ReassignmentFormProps) {
  const isOffline = useIsOffline();
  const [text, setText] = useState(initialReason);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const request = useCallable('requestReassignment');
  const isEmpty = text.trim() === '';
  const lengthError = getLengthError(text, LIMITS.maxReasonLength);

  function changeText(newText: string): void {
    setText(newText);
    onChangeReason(newText);
  }

  function submitRequest(): void {
    setWasSubmitted(true);
    if (!isEmpty && lengthError === null)
      request.mutate({ journey_id: journeyId, reason: text }, { onSuccess: onClose });
  }

  return (
    <>
      <TextField
        isInSheet
        multiline
        label={translate('trip.reassignment.reasonLabel')}
        value={text}
        onChangeText={changeText}
        error={wasSubmitted && isEmpty ? translate('trip.reassignment.reasonRequired') : lengthError}
      />
      <ErrorHint text={getErrorText(request.error)} />
      <DisabledReason text={isOffline ? translate('trip.reassignment.offline') : null} />
      <ButtonRow>
        <Button
          label={translate('common.cancel')}
          variant="outline"
          flexGrow={1}
          isDisabled={request.isPending}
          onPress={onClose}
        />
        <Button
          label={translate('trip.reassignment.send')}
          flexGrow={1}
          isDisabled={isOffline}
          isPending={request.isPending}
          onPress={submitRequest}
        />
      </ButtonRow>
    </>
  );
}
