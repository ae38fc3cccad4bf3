import { SECOND_MS } from '@landau/domain';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADIUS, SPACING } from '@/constants/layout';
import { FADE_IN, FADE_OUT } from '@/constants/motion';
import { useIsMotionReduced } from '@/context/reduced-motion-context';
import { useTheme } from '@/context/theme-context';
import { ToastContext, type ToastScene } from '@/context/toast-context';
import { translate } from '@/locales/translate';
import { getToastLabel, hideToast, type ToastContent } from '@/utils/toast';

import { BANNER_TONES } from './banner';
import { Icon } from './icon';
import { RowContent } from './row';
import { ARRIVAL_GUARD_MS, TapGuard } from './tap-guard';
import { Text } from './text';
import { Touchable } from './touchable';

const VISIBILITY_MS = 5 * SECOND_MS;
const NO_SLIDE = { type: 'timing', duration: 0 } as const;

function ToastCard({ content }: { content: ToastContent }) {
  const { colors } = useTheme();
  const { icon, iconColor } = BANNER_TONES[content.tone ?? 'info'];
  const label = getToastLabel(content);

  function handlePress(): void {
    hideToast();
    content.onPress?.();
  }

  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.container}>
      <TapGuard durationMs={ARRIVAL_GUARD_MS} contentKey={label}>
        <Touchable
          aria-label={label}
          onPress={handlePress}
          style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.controlBorder }]}
        >
          <Icon name={icon} size={20} color={iconColor} />
          <RowContent>
            <Text weight="semibold">{content.title}</Text>
            {content.body ? (
              <Text variant="small" color="secondaryText" numberOfLines={3}>
                {content.body}
              </Text>
            ) : null}
          </RowContent>
          {content.onPress && (
            <Text variant="small" weight="medium" color="primary">
              {translate('common.view')}
            </Text>
          )}
        </Touchable>
      </TapGuard>
    </Animated.View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
const TOAST_CONFIG: ToastConfig = { info: ({ isVisible, props }) => isVisible && <ToastCard content={props} /> };

/** Shows toasts over `children`, just above the focused screen's tab bar or footer. */
export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [scene] = useState<ToastScene>(() => ({ setBottomBarHeight, visibilityChecks: new Set() }));

  return (
    <ToastContext value={scene}>
      {children}
      <View testID="toast-area" style={[styles.area, { bottom: insets.bottom + bottomBarHeight }]}>
        <Toast
          config={TOAST_CONFIG}
          // With the default type, the library mounts its own toast, 340 pt wide, until the first one is shown.
          type="info"
          position="bottom"
          bottomOffset={SPACING.md}
          visibilityTime={VISIBILITY_MS}
          animationConfig={isMotionReduced ? NO_SLIDE : undefined}
        />
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  container: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.detailCard,
    borderWidth: 1,
  },
});
