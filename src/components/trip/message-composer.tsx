import { getFirstName, LIMITS, type Journey } from '@landau/domain';
import { StyleSheet } from 'react-native';

import { useMessageDraft } from '@/hooks/trip/use-message-outbox';
import { translate } from '@/locales/translate';
import { getLengthError } from '@/utils/text/error';

import { Button } from '../common/button';
import { ErrorHint } from '../common/hint';
import { Row, RowContent } from '../common/row';
import { ScreenFooter } from '../common/screen-frame';
import { TextField } from '../common/text-field';

export function MessageComposer({ journey }: { journey: Journey }) {
  const { draft, setDraft, sendRequest } = useMessageDraft(journey);
  const lengthError = getLengthError(draft, LIMITS.maxMessageLength);
  const canSend = draft.trim() !== '' && lengthError === null;

  function sendDraft(): void {
    if (canSend) sendRequest.mutate(draft.trim());
  }

  return (
    <ScreenFooter>
      <Row style={styles.composer}>
        <RowContent>
          <TextField
            label={translate('contact.messages.inputLabel', { name: getFirstName(journey.passenger_name) })}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={sendDraft}
            returnKeyType="send"
            submitBehavior="submit"
          />
        </RowContent>
        <Button label={translate('contact.messages.send')} isDisabled={!canSend} onPress={sendDraft} />
      </Row>
      <ErrorHint text={lengthError ?? sendRequest.errorText} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
});
