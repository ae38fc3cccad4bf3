import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Text } from '@/components/common/text';
import { TAB_ROLE, Touchable } from '@/components/common/touchable';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { useToastAnchor } from '@/hooks/use-toast';

/** Four labels fit across 320 pt up to this text scale. iOS shows a larger one on a long press. */
const MAX_LABEL_SCALE = 1.5;
const ICON_SIZE = 24;

/** Unlike the library's bar, this one grows with the text size. */
export function MainTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const handleLayout = useToastAnchor();

  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
      <View role="tablist" onLayout={handleLayout} style={[styles.bar, { borderColor: colors.border }]}>
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarAccessibilityLabel,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={tabBarAccessibilityLabel ?? title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View>
                {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
                {tabBarBadge !== undefined && (
                  <View style={styles.badge}>
                    <Badge text={String(tabBarBadge)} />
                  </View>
                )}
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    left: ICON_SIZE - 2,
    width: 2 * ICON_SIZE,
    alignItems: 'flex-start',
  },
});
