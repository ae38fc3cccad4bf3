import { CODE_LENGTH, normalizeCode } from '@landau/domain';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { MAIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';

import { Text } from '../common/text';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  autoFocus: boolean;
  onChangeCode(code: string): void;
}

export function CodeInput({ code, hasError, autoFocus, onChangeCode }: CodeInputProps) {
  const { colors, scheme } = useTheme();
  const unfocusedBorderColor = hasError ? colors.error : colors.controlBorder;

  function handleChangeText(text: string): void {
    const digits = normalizeCode(text);
    // Digits that overflow the field, typed or pasted, start a new code.
    const newDigits = digits.length > CODE_LENGTH && digits.startsWith(code) ? digits.slice(code.length) : digits;
    onChangeCode(newDigits.slice(0, CODE_LENGTH));
  }

  return (
    <CodeField
      value={code}
      onChangeText={handleChangeText}
      cellCount={CODE_LENGTH}
      // The default of `cellCount` would truncate a pasted `123 456`.
      maxLength={undefined}
      autoFocus={autoFocus}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      keyboardAppearance={scheme}
      aria-label={translate('auth.codeLabel')}
      rootStyle={styles.field}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            { backgroundColor: colors.surface, borderColor: unfocusedBorderColor },
            isFocused && { borderColor: colors.primary, borderWidth: 2 },
          ]}
        >
          <Text variant="title">{symbol}</Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MAIN_CONTROL_HEIGHT,
    borderRadius: RADIUS.detailCard,
    borderWidth: 1,
  },
});
