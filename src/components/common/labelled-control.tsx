import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './text';

/** Puts a visible label above a control that has its own accessibility label. */
export function LabelledControl({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.field}>
      <Text variant="small" weight="medium" color="secondaryText" aria-hidden>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
