import { StyleSheet, TextInput } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';

import { IconButton } from '../common/button';
import type { EmptyStateProps } from '../common/empty-state';
import { Icon } from '../common/icon';
import { Row } from '../common/row';

export function getNoMatchState(subject: 'journeys' | 'drivers'): EmptyStateProps {
  return {
    icon: 'search',
    title: translate(`dispatch.search.${subject}.noMatch`),
    body: translate(`dispatch.search.${subject}.noMatchHelp`),
  };
}

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { colors, scheme } = useTheme();

  return (
    <Row style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.controlBorder }]}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primaryFill}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={translate('dispatch.search.clear')} onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, borderRadius: RADIUS.pill, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
