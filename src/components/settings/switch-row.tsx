import { StyleSheet, Switch, View } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { useTheme } from '@/context/theme-context';

import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

interface SwitchRowProps {
  label: string;
  description: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control, because the native switch is under 44 pt high. */
export function SwitchRow({ label, description, isChecked, onChange }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onChange(!isChecked)}
    >
      <Row>
        <RowContent>
          <Text weight="medium">{label}</Text>
          <Text variant="small" color="secondaryText">
            {description}
          </Text>
        </RowContent>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isChecked}
            trackColor={{ false: colors.controlBorder, true: colors.primaryFill }}
            ios_backgroundColor={colors.controlBorder}
            thumbColor={THEME_COLORS.light.surface}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
