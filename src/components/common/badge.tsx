import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Text } from './text';

const DIAMETER = 20;
const MAX_FONT_SCALE = 1.5;

/** A count or a mark on a control. The control's own label must say what it means. */
export function Badge({ text }: { text: string }) {
  const { colors } = useTheme();
  const minWidth = DIAMETER * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.badge, { minWidth, backgroundColor: colors.primaryFill }]}>
      <Text
        variant="caption"
        weight="semibold"
        color="onPrimaryFill"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.xs, paddingVertical: 2, borderRadius: RADIUS.pill },
});
