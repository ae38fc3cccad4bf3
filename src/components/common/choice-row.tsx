import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { Icon } from './icon';
import { RowContent } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export interface ChoiceRowProps {
  type: keyof typeof ICONS;
  label: string;
  /** The heading above the row, which a screen reader repeats after `label`. */
  groupLabel?: string;
  details?: { text: string; color?: ColorName }[];
  isChecked: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceRow({ type, label, groupLabel, details = [], isChecked, onPress, style }: ChoiceRowProps) {
  return (
    <Touchable
      role={type}
      aria-label={[label, groupLabel, ...details.map(({ text }) => text)].filter(Boolean).join('. ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, style]}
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

interface RadioGroupProps<Value> {
  label: string;
  options: readonly Value[];
  selectedOption: Value | null;
  getOptionLabel(option: Value): string;
  onSelect(option: Value): void;
}

export function RadioGroup<Value extends string | number>(props: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => (
        <ChoiceRow
          key={option}
          type="radio"
          label={props.getOptionLabel(option)}
          isChecked={option === props.selectedOption}
          onPress={() => props.onSelect(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
