import type { SavedAddress } from '@landau/domain';

import { useOfflineReason } from '@/hooks/dispatch/use-offline-reason';
import { useCallable } from '@/hooks/use-callable';
import { translate } from '@/locales/translate';
import { getErrorText } from '@/utils/text/error';

import { Button } from '../common/button';
import { DisabledReason, ErrorHint } from '../common/hint';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';

/** It is open while mounted. */
export function SuggestionRemovalSheet({ suggestion, onClose }: { suggestion: SavedAddress; onClose(): void }) {
  const removal = useCallable('deleteSavedAddress');
  const offlineReason = useOfflineReason();

  return (
    <Sheet
      isOpen
      title={translate('journeyForm.suggestions.removeTitle')}
      description={translate('journeyForm.suggestions.removeHelp')}
      onClose={onClose}
    >
      <Text weight="medium">{suggestion.address}</Text>
      <ErrorHint text={getErrorText(removal.error)} />
      <DisabledReason text={offlineReason} />
      <Button
        label={translate('journeyForm.suggestions.removeConfirm')}
        variant="destructive"
        isDisabled={offlineReason !== null}
        isPending={removal.isPending}
        onPress={() => removal.mutate({ address_id: suggestion.id }, { onSuccess: onClose })}
      />
      <Button
        label={translate('journeyForm.suggestions.keep')}
        variant="outline"
        isDisabled={removal.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
