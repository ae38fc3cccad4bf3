import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Covers the second half of a double tap. */
export const DOUBLE_TAP_GUARD_MS = 400;
/** Covers a tap that was aimed at whatever this content replaced without the user's action. */
export const ARRIVAL_GUARD_MS = 800;

interface TapGuardProps extends ViewProps {
  durationMs: number;
  /** A change starts the guard again. */
  contentKey?: string;
}

/** Absorbs touches for `durationMs` after it mounts. */
export function TapGuard({ durationMs, contentKey = '', style, ...viewProps }: TapGuardProps) {
  const [settledKey, setSettledKey] = useState<string | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setSettledKey(contentKey), durationMs);
    return () => clearTimeout(timeout);
  }, [contentKey, durationMs]);

  return <View {...viewProps} collapsable={false} style={[style, settledKey !== contentKey && styles.guarded]} />;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'box-only' },
});
