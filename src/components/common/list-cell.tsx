import { useLayoutEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

import { DOUBLE_TAP_GUARD_MS, TapGuard } from './tap-guard';

/**
 * A cell of a FlashList. It ignores taps for a moment after its row appears or moves. It also drops a layout event for
 * an `index` that it no longer has: the event can arrive after the list has shrunk, as it does during fast typing in a
 * search, and FlashList then throws "index out of bounds".
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const currentIndexRef = useRef<number>(null);

  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);

  return (
    <TapGuard
      {...viewProps}
      durationMs={DOUBLE_TAP_GUARD_MS}
      contentKey={String(index)}
      onLayout={(event) => currentIndexRef.current === index && onLayout?.(event)}
    />
  );
}
