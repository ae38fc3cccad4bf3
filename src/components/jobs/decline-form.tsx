import { LIMITS } from '@landau/domain';
import { useState } from 'react';

import { useIsOffline } from '@/hooks/use-is-offline';
import { translate } from '@/locales/translate';
import { getLengthError } from '@/utils/error-text';

import { Button, ButtonRow } from '../common/button';
import { RadioGroup } from '../common/choice-row';
import { DisabledReason } from '../common/hint';
import { TextField } from '../common/text-field';

const REASON_OPTIONS = ['notWorking', 'tooClose', 'tooFar', 'wrongVehicle', 'custom'] as const;
type ReasonOption = (typeof REASON_OPTIONS)[number];

function getOptionLabel(option: ReasonOption): string {
  return translate(`jobs.decline.reasons.${option}`);
}

export function DeclineForm({ onDecline, onCancel }: { onDecline(reason: string | null): void; onCancel(): void }) {
  const isOffline = useIsOffline();
  const [selectedOption, setSelectedOption] = useState<ReasonOption | null>(null);
  const [customReason, setCustomReason] = useState('');
  const isCustom = selectedOption === 'custom';
  const reason = isCustom ? customReason.trim() : selectedOption && getOptionLabel(selectedOption);
  const lengthError = getLengthError(reason ?? '', LIMITS.maxReasonLength);

  return (
    <>
      <RadioGroup
        label={translate('jobs.decline.help')}
        options={REASON_OPTIONS}
        selectedOption={selectedOption}
        getOptionLabel={getOptionLabel}
        onSelect={(option) => setSelectedOption(option === selectedOption ? null : option)}
      />
      {isCustom && (
        <TextField
          isInSheet
          autoFocus
          label={translate('jobs.decline.reasonLabel')}
          value={customReason}
          onChangeText={setCustomReason}
          error={lengthError}
          returnKeyType="done"
        />
      )}
      <DisabledReason text={isOffline ? translate('jobs.offer.offline') : null} />
      <ButtonRow>
        <Button label={translate('jobs.decline.keep')} variant="outline" flexGrow={1} onPress={onCancel} />
        <Button
          label={translate('jobs.offer.decline')}
          flexGrow={1}
          isDisabled={isOffline || lengthError !== null}
          onPress={() => onDecline(reason || null)}
        />
      </ButtonRow>
    </>
  );
}
