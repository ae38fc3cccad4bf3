import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';

import { ErrorHint } from './hint';
import { LabelledControl } from './labelled-control';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /**
   * Makes the enclosing sheet rise above the keyboard. Keep `value` in state inside the sheet, or use `defaultValue`:
   * a sheet receives props from its screen one render late, which moves the caret.
   */
  isInSheet?: boolean;
}

export function TextField({ label, error, isInSheet = false, ...inputProps }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const themedStyle = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : colors.controlBorder,
  };

  return (
    <LabelledControl label={label}>
      <Input
        {...inputProps}
        aria-label={label}
        accessibilityHint={error ?? undefined}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primaryFill}
        style={[styles.input, inputProps.multiline && styles.multiline, themedStyle]}
      />
      <ErrorHint text={error} />
    </LabelledControl>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MAIN_CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { minHeight: 88, borderRadius: RADIUS.listCard, textAlignVertical: 'top' },
});
