import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A cell of a FlashList that drops a layout event for an `index` that it no longer has. The event can arrive after the
 * list has shrunk, as it does during fast typing in a search, and FlashList then throws "index out of bounds".
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const currentIndexRef = useRef<number>(null);

  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);

  return <View {...viewProps} onLayout={(event) => currentIndexRef.current === index && onLayout?.(event)} />;
}
