import { StyleSheet } from 'react-native';

import { MAIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';

import { Icon, type IconName } from '../common/icon';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { LabelledControl } from '../common/labelled-control';

interface PickerButtonProps {
  label: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  icon: IconName;
  hasError: boolean;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({ label, valueText, icon, hasError, onPress }: PickerButtonProps) {
  const { colors } = useTheme();
  const text = valueText || translate('journeyForm.choose');
  const themedStyle = { backgroundColor: colors.surface, borderColor: hasError ? colors.error : colors.controlBorder };

  return (
    <LabelledControl label={label}>
      <Touchable aria-label={`${label}, ${text}`} onPress={onPress} style={[styles.button, themedStyle]}>
        <Text color={valueText ? 'text' : 'secondaryText'}>{text}</Text>
        <Icon name={icon} color="primary" />
      </Touchable>
    </LabelledControl>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MAIN_CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
