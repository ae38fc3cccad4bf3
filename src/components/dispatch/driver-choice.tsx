import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { ChoiceRow, type ChoiceRowProps } from '../common/choice-row';

/** A card that is one option of a list of drivers. */
export function DriverChoice(props: Omit<ChoiceRowProps, 'style'>) {
  const { colors } = useTheme();
  return <ChoiceRow {...props} style={[styles.card, { backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.detailCard },
});
