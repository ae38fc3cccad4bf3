import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({ name, size = 18, color = 'text' }: { name: IconName; size?: number; color?: ColorName }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconDisc({ name, size = 44 }: { name: IconName; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primarySoft }]}
    >
      <Icon name={name} size={size / 2} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
