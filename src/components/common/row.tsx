import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';

/** Lays children side by side on one line, such as an icon and a `RowContent`. */
export function Row({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

/** Takes the remaining width of a `Row`. */
export function RowContent({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.content, style]} />;
}

/** Spreads children to both edges, and wraps them onto further lines when they do not fit. */
export function WrappingRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  content: { flex: 1 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
