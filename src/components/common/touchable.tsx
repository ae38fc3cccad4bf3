import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/constants/layout';

/** iOS has no accessibility trait for `tab`, so VoiceOver would announce no role at all. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a 44 pt target and a pressed state. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
