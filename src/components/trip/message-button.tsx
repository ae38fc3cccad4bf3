import type { Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useUnreadMessages } from '@/hooks/trip/use-message-thread';
import { translate } from '@/locales/translate';

import { Badge } from '../common/badge';
import { Button } from '../common/button';

interface MessageButtonProps {
  journey: Journey;
  isDisabled: boolean;
}

export function MessageButton({ journey, isDisabled, unreadCount = 0 }: MessageButtonProps & { unreadCount?: number }) {
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <Button
        label={translate('contact.message')}
        accessibilityLabel={unreadCount > 0 ? translate('contact.messageWithUnread', { unreadCount }) : undefined}
        icon="chatbubble"
        variant="soft"
        size="compact"
        flexGrow={1}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Messages', { journeyId: journey.id })}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge text={String(unreadCount)} />
        </View>
      )}
    </View>
  );
}

/** A component of its own, so that a journey that has not started has no listener on its thread. */
export function LiveMessageButton(props: MessageButtonProps) {
  return <MessageButton {...props} unreadCount={useUnreadMessages(props.journey).length} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxWidth: '100%' },
  badge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs, pointerEvents: 'none' },
});
