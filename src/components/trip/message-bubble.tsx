import type { Message } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useRuntime } from '@/context/runtime-context';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';
import type { OutgoingMessage } from '@/services/trip/message-outbox';

import { Button } from '../common/button';
import { ErrorHint } from '../common/hint';
import { Row } from '../common/row';
import { Text } from '../common/text';

interface MessageBubbleProps extends Pick<Message, 'sender' | 'body'> {
  senderName: string;
  caption: string;
}

export function MessageBubble({ sender, senderName, body, caption }: MessageBubbleProps) {
  const { colors } = useTheme();
  const isOwn = sender === 'driver';

  return (
    <View
      accessible
      aria-label={`${senderName}: ${body}, ${caption}`}
      style={[
        styles.bubble,
        isOwn && styles.trailing,
        { backgroundColor: isOwn ? colors.primarySoft : colors.surface },
      ]}
    >
      <Text selectable>{body}</Text>
      <Text variant="caption" color="secondaryText" align="right">
        {caption}
      </Text>
    </View>
  );
}

export function OutgoingBubble({ message }: { message: OutgoingMessage }) {
  const { messageOutbox } = useRuntime();
  const { formatTime } = useFormatter();
  const caption = message.status === 'sending' ? translate('trip.messages.sending') : formatTime(message.sent_at);

  return (
    <View>
      <MessageBubble
        sender="driver"
        senderName={translate('trip.messages.you')}
        body={message.body}
        caption={caption}
      />
      {message.status === 'failed' && (
        <Row style={styles.trailing}>
          <ErrorHint text={translate('trip.messages.notSent')} />
          <Button
            label={translate('trip.messages.retry')}
            accessibilityLabel={translate('trip.messages.retryLabel', { body: message.body })}
            variant="link"
            size="compact"
            onPress={() => messageOutbox.retryMessage(message)}
          />
        </Row>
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
});
