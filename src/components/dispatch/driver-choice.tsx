import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Icon } from '../common/icon';
import { RowContent } from '../common/row';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export interface DriverChoiceProps {
  type: keyof typeof ICONS;
  label: string;
  /** The heading above the row, which a screen reader repeats after `label`. */
  groupLabel?: string;
  details: { text: string; color?: ColorName }[];
  isChecked: boolean;
  onPress(): void;
}

/** A card that is one option of a list of drivers. */
export function DriverChoice({ type, label, groupLabel, details, isChecked, onPress }: DriverChoiceProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role={type}
      aria-label={[label, groupLabel, ...details.map(({ text }) => text)].filter(Boolean).join('. ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Icon
        name={ICONS[type][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'primary' : 'secondaryText'}
      />
      <RowContent>
        <Text>{label}</Text>
        {details.map(({ text, color = 'secondaryText' }, index) => (
          <Text key={index} variant="small" color={color}>
            {text}
          </Text>
        ))}
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.detailCard,
  },
});
