import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Touchable } from './touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

/** A list row. Screen readers read `accessibilityLabel` in place of the children, so make it one whole sentence. */
export function ListCard({
  accessibilityLabel,
  onPress,
  children,
}: PropsWithChildren<{ accessibilityLabel: string; onPress(): void }>) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.card, styles.listCard, { backgroundColor: colors.surface }]}
    >
      {children}
    </Touchable>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.detailCard },
  listCard: { gap: SPACING.sm, borderRadius: RADIUS.listCard },
  divider: { height: 1 },
});
