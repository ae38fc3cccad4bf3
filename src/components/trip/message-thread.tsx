import { useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useMessageThread } from '@/hooks/trip/use-message-thread';
import { useNewItems } from '@/hooks/use-new-items';
import { translate } from '@/locales/translate';

import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { CallDispatchButton } from '../common/call-dispatch-button';
import { EmptyState, LoadingState } from '../common/empty-state';
import { MessageBubble, OutgoingBubble } from './message-bubble';

const INITIAL_MESSAGE_COUNT = 30;

export function MessageThread({ journeyId, passengerName }: { journeyId: string; passengerName: string }) {
  const { formatTime } = useFormatter();
  const { messages, outgoingMessages, hasFailed } = useMessageThread(journeyId);
  const refusalReason = outgoingMessages.at(-1)?.refusalReason;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  // The size of the thread when the driver asked for its earlier messages, or null until then.
  const [expandedAtCount, setExpandedAtCount] = useState<number | null>(null);
  const messageCount = (messages?.length ?? 0) + outgoingMessages.length;
  const visibleMessages = expandedAtCount === null ? messages?.slice(-INITIAL_MESSAGE_COUNT) : messages;

  useNewItems(
    messages,
    ({ id }) => id,
    (newMessages) => {
      const replies = newMessages.filter((message) => message.sender === 'passenger');
      replies.forEach(({ body }) => AccessibilityInfo.announceForAccessibility(`${passengerName}: ${body}`));
    },
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.thread}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={messageCount === expandedAtCount ? undefined : scrollToEnd}
      onLayout={scrollToEnd}
    >
      {messages === undefined && <LoadingState hasFailed={hasFailed} />}
      {messages?.length === 0 && outgoingMessages.length === 0 && (
        <EmptyState
          icon="chatbubbles-outline"
          title={translate('trip.messages.empty')}
          body={translate('trip.messages.emptyHelp', { name: passengerName })}
        />
      )}
      {visibleMessages?.length !== messages?.length && (
        <Button
          label={translate('trip.messages.showEarlier')}
          variant="link"
          size="compact"
          onPress={() => setExpandedAtCount(messageCount)}
        />
      )}
      {visibleMessages?.map(({ id, sender, body, sent_at }) => (
        <MessageBubble
          key={id}
          sender={sender}
          senderName={sender === 'driver' ? translate('trip.messages.you') : passengerName}
          body={body}
          caption={formatTime(sent_at)}
        />
      ))}
      {outgoingMessages.map((message) => (
        <OutgoingBubble key={message.id} message={message} />
      ))}
      {refusalReason && (
        <Banner tone="warning" title={translate(`common.refusals.${refusalReason}`)}>
          <CallDispatchButton />
        </Banner>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
