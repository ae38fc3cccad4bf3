import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Text } from './text';

/** A count or a mark on a control. The control's own label must say what it means. */
export function Badge({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primaryFill }]}>
      <Text variant="caption" weight="semibold" color="onPrimaryFill" align="center" maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: SPACING.xs, paddingVertical: 2, borderRadius: RADIUS.pill },
});
