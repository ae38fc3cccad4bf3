import { getFirstName, isActionAllowed, type Journey, type Message } from '@landau/domain';
import { useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useOutgoingMessages } from '@/hooks/trip/use-message-outbox';
import { useMessageThread, useReadMarker } from '@/hooks/trip/use-message-thread';
import { useProfile } from '@/hooks/use-account';
import { useNewItems } from '@/hooks/use-new-items';
import { translate } from '@/locales/translate';

import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { CallDispatchButton } from '../common/call-dispatch-button';
import { EmptyState, LoadingState } from '../common/empty-state';
import { ErrorHint } from '../common/hint';
import { DOUBLE_TAP_GUARD_MS, TapGuard } from '../common/tap-guard';
import { MessageBubble, OutgoingBubble } from './message-bubble';

const INITIAL_MESSAGE_COUNT = 30;

export function MessageThread({ journey }: { journey: Journey }) {
  const userId = useProfile().id;
  const passengerName = getFirstName(journey.passenger_name);
  const isContactOpen = isActionAllowed('contact_passenger', journey.status);
  const { data: messages, error } = useMessageThread(journey);
  const outgoingMessages = useOutgoingMessages().filter(
    ({ id, journey_id }) => journey_id === journey.id && !messages?.some((message) => message.id === id),
  );
  const refusalReason = outgoingMessages.at(-1)?.refusalReason;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  // The size of the thread when the driver asked for its earlier messages, or null until then.
  const [expandedAtCount, setExpandedAtCount] = useState<number | null>(null);
  const messageCount = (messages?.length ?? 0) + outgoingMessages.length;
  const visibleMessages = expandedAtCount === null ? messages?.slice(-INITIAL_MESSAGE_COUNT) : messages;
  useReadMarker(journey);

  useNewItems(
    messages,
    ({ id }) => id,
    (newMessages) => {
      const replies = newMessages.filter((message) => message.sender === 'passenger');
      replies.forEach(({ body }) => AccessibilityInfo.announceForAccessibility(`${passengerName}: ${body}`));
    },
  );

  function getSenderProps({ sender, driver_id }: Message) {
    if (sender === 'passenger') return { senderName: passengerName };
    if (driver_id === userId) return { senderName: translate('contact.messages.you') };
    return { senderName: translate('contact.messages.previousDriver'), isNameVisible: true };
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.thread}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={messageCount === expandedAtCount ? undefined : scrollToEnd}
      onLayout={scrollToEnd}
    >
      {messages === undefined && <LoadingState hasFailed={error !== undefined} />}
      {messages && messageCount === 0 && isContactOpen && (
        <EmptyState
          icon="chatbubbles-outline"
          title={translate('contact.messages.empty')}
          body={translate('contact.messages.emptyHelp', { name: passengerName })}
        />
      )}
      {visibleMessages?.length !== messages?.length && (
        <Button
          label={translate('contact.messages.showEarlier')}
          variant="link"
          size="compact"
          onPress={() => setExpandedAtCount(messageCount)}
        />
      )}
      {visibleMessages?.map((message) => (
        <MessageBubble key={message.id} message={message} {...getSenderProps(message)} />
      ))}
      {outgoingMessages.map((message) => (
        <TapGuard key={message.id} durationMs={DOUBLE_TAP_GUARD_MS} contentKey={String(messageCount)}>
          <OutgoingBubble message={message} canRetry={isContactOpen} />
        </TapGuard>
      ))}
      <ErrorHint text={messages && error && translate('contact.messages.loadFailed')} />
      {isContactOpen && refusalReason && (
        <Banner tone="warning" title={translate(`common.refusals.${refusalReason}`)}>
          <CallDispatchButton />
        </Banner>
      )}
      {!isContactOpen && (
        <Banner title={translate('contact.messages.closed')} body={translate('contact.messages.closedHelp')}>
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
