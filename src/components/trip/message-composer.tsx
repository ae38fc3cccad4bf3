import { LIMITS } from '@landau/domain';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { useStorageRequest } from '@/hooks/trip/use-storage-request';
import { translate } from '@/locales/translate';
import { getLengthError } from '@/utils/text/error';

import { Button } from '../common/button';
import { ErrorHint } from '../common/hint';
import { Row, RowContent } from '../common/row';
import { ScreenFooter } from '../common/screen-frame';
import { TextField } from '../common/text-field';

export function MessageComposer({ journeyId, passengerName }: { journeyId: string; passengerName: string }) {
  const { messageOutbox } = useRuntime();
  const draft = useStore(messageOutbox.draftStore, (drafts) => drafts[journeyId] ?? '');
  const lengthError = getLengthError(draft, LIMITS.maxMessageLength);
  const canSend = draft.trim() !== '' && lengthError === null;

  const send = useStorageRequest(async () => {
    if (!canSend) return;
    await messageOutbox.addMessage(journeyId, draft.trim());
    messageOutbox.draftStore.setState({ [journeyId]: '' });
  });

  return (
    <ScreenFooter>
      <Row style={styles.composer}>
        <RowContent>
          <TextField
            label={translate('trip.messages.inputLabel', { name: passengerName })}
            value={draft}
            onChangeText={(text) => messageOutbox.draftStore.setState({ [journeyId]: text })}
            onSubmitEditing={() => send.mutate()}
            returnKeyType="send"
            submitBehavior="submit"
          />
        </RowContent>
        <Button label={translate('trip.messages.send')} isDisabled={!canSend} onPress={send.mutate} />
      </Row>
      <ErrorHint text={lengthError ?? send.errorText} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
});
