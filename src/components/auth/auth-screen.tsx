import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { translate } from '@/locales/translate';

import { BackButton, ScreenFrame, ScrollContent } from '../common/screen-frame';
import { Text } from '../common/text';

interface AuthScreenProps {
  title: string;
  description: string;
  hasBackButton?: boolean;
}

export function AuthScreen({ title, description, hasBackButton, children }: PropsWithChildren<AuthScreenProps>) {
  return (
    <ScreenFrame>
      <ScrollContent>
        <View style={styles.toolbar}>{hasBackButton && <BackButton />}</View>
        <Text variant="heading" weight="regular" color="primary" style={styles.wordmark}>
          {translate('common.appName')}
        </Text>
        <Text variant="largeTitle" role="heading">
          {title}
        </Text>
        <Text color="secondaryText">{description}</Text>
        <View style={styles.form}>{children}</View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: MIN_TARGET_SIZE, marginTop: SPACING.sm, marginBottom: SPACING.lg },
  wordmark: { letterSpacing: 6, textTransform: 'uppercase' },
  form: { gap: SPACING.lg, marginTop: SPACING.md },
});
