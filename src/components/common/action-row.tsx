import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ActionRowProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  isPending?: boolean;
  onPress(): void;
}

/** One entry of a list of rare actions, inside a `Card`. */
export function ActionRow({ icon, label, isDisabled = false, isPending = false, onPress }: ActionRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={styles.row}
    >
      {isPending ? (
        <ActivityIndicator color={colors.secondaryText} aria-hidden />
      ) : (
        <Icon name={icon} size={20} color="secondaryText" />
      )}
      <Text color={isDisabled ? 'secondaryText' : 'text'}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
