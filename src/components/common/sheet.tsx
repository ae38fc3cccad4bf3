import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { FADE_IN, FADE_OUT } from '@/constants/motion';
import { useIsMotionReduced } from '@/context/reduced-motion-context';
import { useTheme } from '@/context/theme-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { useRegisterSheet } from './sheet-host';
import { DOUBLE_TAP_GUARD_MS, TapGuard } from './tap-guard';
import { Text } from './text';

const NO_SLIDE = { duration: 0 };

type OpenSheetProps = PropsWithChildren<{ title: string; description?: string; onClose(): void }>;

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} accessible={false} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

function OpenSheet({ title, description, onClose, children }: OpenSheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const navigation = useNavigation();
  const registerSheet = useRegisterSheet();
  const closeSheet = useEffectEvent(onClose);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);

  // A notification can open another screen under the sheet.
  useEffect(() => navigation.addListener('blur', () => closeSheet()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        style={StyleSheet.absoluteFill}
        entering={isMotionReduced ? FADE_IN : undefined}
        exiting={FADE_OUT}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={isMotionReduced ? NO_SLIDE : undefined}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <TapGuard
              durationMs={DOUBLE_TAP_GUARD_MS}
              contentKey={title}
              role="dialog"
              onAccessibilityEscape={onClose}
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
            >
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {description ? (
                <Text variant="small" color="secondaryText">
                  {description}
                </Text>
              ) : null}
              {children}
            </TapGuard>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

/**
 * A modal bottom sheet. `onClose` must set `isOpen` to false. Include a button that closes it, for screen readers.
 * The children mount on each opening, in `SheetHost`, and so cannot read a context that the screen provides.
 */
export function Sheet({ isOpen, ...sheetProps }: OpenSheetProps & { isOpen: boolean }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, marginVertical: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
