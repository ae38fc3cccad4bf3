import { LIMITS } from '@landau/domain';
import { useState } from 'react';

import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import { getLengthError } from '@/utils/text/error';

import { Button, ButtonRow } from '../common/button';
import { RadioGroup } from '../common/choice-row';
import { DisabledReason } from '../common/hint';
import { TextField } from '../common/text-field';

const REASON_OPTIONS = ['notWorking', 'tooClose', 'tooFar', 'wrongVehicle', 'custom'] as const;
type ReasonOption = (typeof REASON_OPTIONS)[number];

function getOptionLabel(option: ReasonOption): string {
  return translate(`offers.declineForm.reasons.${option}`);
}

function findReasonOption(reason: string | null): ReasonOption | null {
  if (reason === null) return null;
  return REASON_OPTIONS.find((option) => getOptionLabel(option) === reason) ?? 'custom';
}

interface DeclineFormProps {
  /** The reason of an earlier decline that did not arrive. */
  initialReason: string | null;
  onDecline(reason: string | null): void;
  onCancel(): void;
}

export function DeclineForm({ initialReason, onDecline, onCancel }: DeclineFormProps) {
  const isOffline = useIsOffline();
  const [selectedOption, setSelectedOption] = useState(findReasonOption(initialReason));
  const [customReason, setCustomReason] = useState(selectedOption === 'custom' ? (initialReason ?? '') : '');
  const isCustom = selectedOption === 'custom';
  const reason = isCustom ? customReason.trim() : selectedOption && getOptionLabel(selectedOption);
  const lengthError = getLengthError(reason ?? '', LIMITS.maxReasonLength);

  return (
    <>
      <RadioGroup
        label={translate('offers.declineForm.help')}
        options={REASON_OPTIONS}
        selectedOption={selectedOption}
        getOptionLabel={getOptionLabel}
        onSelect={(option) => setSelectedOption(option === selectedOption ? null : option)}
      />
      {isCustom && (
        <TextField
          isInSheet
          autoFocus
          label={translate('offers.declineForm.reasonLabel')}
          value={customReason}
          onChangeText={setCustomReason}
          error={lengthError}
          returnKeyType="done"
        />
      )}
      <DisabledReason text={isOffline ? translate('offers.offline') : null} />
      <ButtonRow>
        <Button label={translate('offers.declineForm.keep')} variant="outline" flexGrow={1} onPress={onCancel} />
        <Button
          label={translate('offers.decline')}
          flexGrow={1}
          isDisabled={isOffline || lengthError !== null}
          onPress={() => onDecline(reason || null)}
        />
      </ButtonRow>
    </>
  );
}
