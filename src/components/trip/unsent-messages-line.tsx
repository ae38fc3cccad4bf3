import { isActiveStatus } from '@landau/domain';
import { useState } from 'react';

import { useFormatter } from '@/context/formatter-context';
import { useTheme } from '@/context/theme-context';
import { useAssignedJourneys } from '@/hooks/jobs/use-assigned-journeys';
import { useFailedMessageActions, useOutgoingMessages } from '@/hooks/trip/use-message-outbox';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';
import type { OutgoingMessage } from '@/services/trip/message-outbox';
import { formatRoute } from '@/utils/text/journey';
import { formatFailedMessageCount } from '@/utils/text/message';

import { Button, ButtonRow } from '../common/button';
import { CallDispatchButton } from '../common/call-dispatch-button';
import { Card } from '../common/card';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import { WarningLine } from '../common/warning-line';

function UnsentMessageCard({ message }: { message: OutgoingMessage }) {
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const { discardMessage } = useFailedMessageActions();
  const { body, route, sent_at } = message;

  return (
    <Card style={{ backgroundColor: colors.background }}>
      <Text variant="small" color="secondaryText">
        {[formatDateTime(sent_at), route && formatRoute(route)].filter(Boolean).join(' · ')}
      </Text>
      <Text selectable>{body}</Text>
      <Button
        label={translate('contact.messages.discard')}
        accessibilityLabel={translate('contact.messages.discardLabel', { body })}
        variant="soft"
        size="compact"
        onPress={() => discardMessage(message)}
      />
    </Card>
  );
}

function UnsentMessages({ messages }: { messages: OutgoingMessage[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const title = formatFailedMessageCount(messages);
  useAnnouncement(title);

  return (
    <>
      <WarningLine icon="chatbubble" title={title} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title={title} description={translate('contact.unsent.help')} onClose={closeSheet}>
        {messages.map((message) => (
          <UnsentMessageCard key={message.id} message={message} />
        ))}
        <ButtonRow>
          <CallDispatchButton flexGrow={1} />
          <Button
            label={translate('common.close')}
            variant="outline"
            size="compact"
            flexGrow={1}
            onPress={closeSheet}
          />
        </ButtonRow>
      </Sheet>
    </>
  );
}

/** Counts the failed messages whose trip has ended, until the driver discards them. It renders nothing without any. */
export function UnsentMessagesLine() {
  const { data: journeys } = useAssignedJourneys();
  const activeJourneyId = journeys?.find(({ status }) => isActiveStatus(status))?.id;
  const messages = useOutgoingMessages().filter(
    ({ status, journey_id }) => status === 'failed' && journey_id !== activeJourneyId,
  );
  return journeys && messages.length > 0 ? <UnsentMessages messages={messages} /> : null;
}
