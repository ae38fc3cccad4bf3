import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Icon } from './icon';
import { RowContent } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  type: keyof typeof ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ type, label, description, isChecked, onPress }: ChoiceRowProps) {
  return (
    <Touchable
      role={type}
      aria-label={description ? `${label}. ${description}` : label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={ICONS[type][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'primary' : 'secondaryText'}
      />
      <RowContent>
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" color="secondaryText">
            {description}
          </Text>
        ) : null}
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
