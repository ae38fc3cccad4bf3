import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { translate } from '@/locales/translate';

import { BackButton, ScreenFooter, ScreenFrame } from '../common/screen-frame';
import { Text } from '../common/text';

interface AuthScreenProps {
  title: string;
  description: string;
  footer: ReactNode;
  hasBackButton?: boolean;
}

export function AuthScreen({
  title,
  description,
  footer,
  hasBackButton,
  children,
}: PropsWithChildren<AuthScreenProps>) {
  const scrollViewRef = useRef<ScrollView>(null);
  // The form comes last, so this keeps the field and its error in view when the keyboard opens.
  const scrollToForm = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScreenFrame>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToForm}
        onContentSizeChange={scrollToForm}
      >
        <View style={styles.toolbar}>{hasBackButton && <BackButton />}</View>
        <View accessible role="img" aria-label={translate('common.appName')} style={styles.textBlock}>
          <Image source={require('../../../assets/mark.png')} style={styles.mark} />
          <Text weight="medium" color="primary" style={styles.wordmark}>
            {translate('common.appName')}
          </Text>
        </View>
        <View style={styles.textBlock}>
          <Text variant="largeTitle" role="heading" align="center">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {description}
          </Text>
        </View>
        <View style={styles.form}>{children}</View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  toolbar: { height: MIN_TARGET_SIZE },
  textBlock: { gap: SPACING.sm, marginBottom: SPACING.xl },
  mark: { alignSelf: 'center', width: 112, height: 76 },
  wordmark: { letterSpacing: 6, textAlign: 'center', textTransform: 'uppercase' },
  form: { gap: SPACING.md },
});
