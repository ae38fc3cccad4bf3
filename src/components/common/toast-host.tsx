import { SECOND_MS } from '@landau/domain';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SPACING } from '@/constants/layout';
import { FADE_IN, FADE_OUT } from '@/constants/motion';
import { useIsMotionReduced } from '@/context/reduced-motion-context';
import { useTheme } from '@/context/theme-context';

import { Text } from './text';
import { Touchable } from './touchable';

const VISIBILITY_MS = 5 * SECOND_MS;
const NO_SLIDE = { type: 'timing', duration: 0 } as const;

function ToastCard({ text1: title = '', text2: body, onPress }: ToastConfigParams<unknown>) {
  const { colors } = useTheme();

  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.container}>
      <Touchable
        aria-label={body ? `${title}. ${body}` : title}
        onPress={onPress}
        style={[styles.card, { backgroundColor: colors.text }]}
      >
        <Text weight="semibold" color="surface">
          {title}
        </Text>
        {body ? (
          <Text variant="small" color="surface" numberOfLines={3}>
            {body}
          </Text>
        ) : null}
      </Touchable>
    </Animated.View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
const TOAST_CONFIG: ToastConfig = { info: (params) => params.isVisible && <ToastCard {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();

  return (
    <Toast
      config={TOAST_CONFIG}
      // With the default type, the library mounts its own toast, 340 pt wide, until the first one is shown.
      type="info"
      topOffset={insets.top + SPACING.sm}
      visibilityTime={VISIBILITY_MS}
      animationConfig={isMotionReduced ? NO_SLIDE : undefined}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.detailCard },
});
