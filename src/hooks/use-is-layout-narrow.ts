import { useWindowDimensions } from 'react-native';

/** The narrowest window in which a row's icon, day, time and fare fit on one line, at the default text size. */
const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, and on any phone whose text scale leaves as few characters per line. */
export function useIsLayoutNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
