import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, type PropsWithChildren, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { useToastAnchor } from '@/hooks/use-toast';
import { translate } from '@/locales/translate';

import { IconButton } from './button';
import { DOUBLE_TAP_GUARD_MS, TapGuard } from './tap-guard';

/** Keeps its children clear of the system bars and the keyboard. A double tap on the previous screen does not reach them. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <TapGuard durationMs={DOUBLE_TAP_GUARD_MS} contentKey={String(isFocused)} style={[styles.fill, frameStyle]}>
      {/* Android is edge-to-edge and does not resize the window, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </TapGuard>
  );
}

/** The scrolling body of a screen: a column of cards inside the gutters. */
export function ScrollContent({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  return (
    <ScrollView
      ref={ref}
      style={styles.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main actions under the thumb. Its border marks where the scrolling content is cut off. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View onLayout={useToastAnchor()} style={[styles.footer, { borderColor: colors.border }]}>
      {children}
    </View>
  );
}

export function BackButton() {
  const navigation = useNavigation();
  return (
    <View style={styles.backButton}>
      <IconButton icon="chevron-back" label={translate('common.back')} onPress={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderTopWidth: 1 },
  backButton: { alignSelf: 'flex-start', marginHorizontal: -SPACING.md },
});
