import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** Spaces the content that scrolls above the rows of a `LiveList`. */
export function ListHeader({ children }: PropsWithChildren) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
