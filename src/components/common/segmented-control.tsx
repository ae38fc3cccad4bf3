import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Badge } from './badge';
import { Text } from './text';
import { TAB_ROLE, Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  badge?: { text: string; accessibilityLabel: string };
}

interface SegmentedControlProps<Value> {
  label: string;
  /** `tab` switches between views, and `radio` picks a setting. */
  segmentRole: 'tab' | 'radio';
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isTabList = props.segmentRole === 'tab';

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {props.segments.map(({ value, label, badge }) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={value}
            role={isTabList ? TAB_ROLE : 'radio'}
            aria-label={badge ? `${label}, ${badge.accessibilityLabel}` : label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => props.onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <Text variant="small" weight="medium" color={isSelected ? 'surface' : 'secondaryText'}>
              {label}
            </Text>
            {badge && <Badge text={badge.text} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADIUS.pill, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
