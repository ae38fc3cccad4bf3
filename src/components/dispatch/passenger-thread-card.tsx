import type { Message } from '@landau/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/context/formatter-context';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { usePassengerThread } from '@/hooks/dispatch/use-passenger-thread';
import { translate } from '@/locales/translate';
import { formatMessageCaption } from '@/utils/text/message';

import { Button } from '../common/button';
import { Card } from '../common/card';
import { ErrorHint } from '../common/hint';
import { WrappingRow } from '../common/row';
import { SectionHeading } from '../common/section-heading';
import { Text } from '../common/text';

const INITIAL_MESSAGE_COUNT = 5;

function MessageRow({ message, senderName }: { message: Message; senderName: string }) {
  const caption = formatMessageCaption(message, useFormatter());

  return (
    <View accessible aria-label={`${senderName}: ${message.body}, ${caption}`}>
      <WrappingRow>
        <Text variant="small" weight="medium" color={message.sender === 'passenger' ? 'primary' : 'secondaryText'}>
          {senderName}
        </Text>
        <Text variant="caption" color={message.delivery_status === 'dropped' ? 'error' : 'secondaryText'}>
          {caption}
        </Text>
      </WrappingRow>
      <Text selectable>{message.body}</Text>
    </View>
  );
}

/** The messages between a journey's passenger and its drivers. It renders nothing for an empty thread. */
export function PassengerThreadCard({ journeyId }: { journeyId: string }) {
  const { data: messages = [], error } = usePassengerThread(journeyId);
  const getDriverName = useDriverNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMessages = isExpanded ? messages : messages.slice(-INITIAL_MESSAGE_COUNT);
  const getSenderName = ({ sender, driver_id }: Message) =>
    sender === 'driver' && driver_id !== null ? getDriverName(driver_id) : translate('contact.messages.passenger');
  if (messages.length === 0 && !error) return null;

  return (
    <Card>
      <SectionHeading title={translate('contact.messages.title')} />
      <ErrorHint text={error && translate('contact.messages.loadFailed')} />
      {visibleMessages.length < messages.length && (
        <Button
          label={translate('contact.messages.showEarlier')}
          variant="link"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {visibleMessages.map((message) => (
        <MessageRow key={message.id} message={message} senderName={getSenderName(message)} />
      ))}
    </Card>
  );
}
