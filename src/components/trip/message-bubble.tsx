import type { Message } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useTheme } from '@/context/theme-context';
import { useFailedMessageActions } from '@/hooks/trip/use-message-outbox';
import { translate } from '@/locales/translate';
import type { OutgoingMessage } from '@/services/trip/message-outbox';
import { formatMessageCaption } from '@/utils/text/message';

import { Button } from '../common/button';
import { ErrorHint } from '../common/hint';
import { WrappingRow } from '../common/row';
import { Text } from '../common/text';

interface MessageBubbleProps {
  message: Pick<Message, 'sender' | 'body' | 'sent_at' | 'delivery_status'>;
  senderName: string;
  isNameVisible?: boolean;
}

export function MessageBubble({ message, senderName, isNameVisible = false }: MessageBubbleProps) {
  const { colors } = useTheme();
  const caption = formatMessageCaption(message, useFormatter());
  const isFromDriver = message.sender === 'driver';

  return (
    <View
      accessible
      aria-label={`${senderName}: ${message.body}, ${caption}`}
      style={[
        styles.bubble,
        isFromDriver && styles.trailing,
        { backgroundColor: isFromDriver ? colors.primarySoft : colors.surface },
      ]}
    >
      {isNameVisible && (
        <Text variant="caption" weight="semibold" color="secondaryText">
          {senderName}
        </Text>
      )}
      <Text selectable>{message.body}</Text>
      <Text variant="caption" color="secondaryText" align="right">
        {caption}
      </Text>
    </View>
  );
}

export function OutgoingBubble({ message, canRetry }: { message: OutgoingMessage; canRetry: boolean }) {
  const { retryMessage, discardMessage } = useFailedMessageActions();
  const { body, sent_at, status, isOutcomeUnknown } = message;

  return (
    <View>
      <MessageBubble
        message={{ sender: 'driver', body, sent_at, delivery_status: status === 'failed' ? null : 'pending' }}
        senderName={translate('contact.messages.you')}
      />
      {status === 'failed' && (
        <WrappingRow style={styles.actions}>
          <ErrorHint text={translate(`contact.messages.${isOutcomeUnknown ? 'unconfirmed' : 'notSent'}`)} />
          <Button
            label={translate('contact.messages.discard')}
            accessibilityLabel={translate('contact.messages.discardLabel', { body })}
            variant="link"
            size="compact"
            onPress={() => discardMessage(message)}
          />
          {canRetry && (
            <Button
              label={translate('contact.messages.retry')}
              accessibilityLabel={translate('contact.messages.retryLabel', { body })}
              variant="link"
              size="compact"
              onPress={() => retryMessage(message)}
            />
          )}
        </WrappingRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.detailCard,
  },
  trailing: { alignSelf: 'flex-end' },
  actions: { justifyContent: 'flex-end', columnGap: 0 },
});
