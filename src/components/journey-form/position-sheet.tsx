import { hasLink, parseCoordinates, type Coordinates, type Endpoint } from '@landau/domain';
import { useState } from 'react';

import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { Sheet } from '../common/sheet';
import { TextField } from '../common/text-field';

interface PositionSheetProps {
  endpoint: Endpoint;
  onSubmit(coordinates: Coordinates): void;
  onClose(): void;
}

function PositionForm({ onSubmit }: Pick<PositionSheetProps, 'onSubmit'>) {
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const errorKey = hasLink(text) ? 'linkWithoutPosition' : 'invalid';

  function submitText(): void {
    const coordinates = parseCoordinates(text);
    if (coordinates) onSubmit(coordinates);
    else setRefusedText(text);
  }

  return (
    <>
      <TextField
        isInSheet
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        label={translate('journeyForm.position.input')}
        placeholder={translate('journeyForm.position.placeholder')}
        value={text}
        error={text === refusedText ? translate(`journeyForm.position.${errorKey}`) : null}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={translate('journeyForm.position.confirm')} onPress={submitText} />
    </>
  );
}

/** Takes a typed or pasted position. It is open while mounted. */
export function PositionSheet({ endpoint, onSubmit, onClose }: PositionSheetProps) {
  return (
    <Sheet
      isOpen
      title={translate(`journeyForm.position.title.${endpoint}`)}
      description={translate('journeyForm.position.help')}
      onClose={onClose}
    >
      <PositionForm onSubmit={onSubmit} />
      <Button label={translate('journeyForm.position.cancel')} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
