import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The heading of a group of list rows that is folded until it is pressed. */
export function DisclosureRow({
  label,
  isExpanded,
  onChange,
}: {
  label: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}) {
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)} style={styles.row}>
      <Text weight="medium" color="secondaryText">
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
});
