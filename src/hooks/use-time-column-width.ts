import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/typography';
import { useFormatter } from '@/context/formatter-context';

/** The widths of `00:00` and of `10:00 AM` in the app's typeface, in ems. */
const TIME_WIDTH_EM = { h23: 3.05, h12: 4.7 };

/** The width of a column that holds any time of day, so that the rows beside it align. */
export function useTimeColumnWidth(variant: keyof typeof TEXT_VARIANTS): number {
  const widthEm = TIME_WIDTH_EM[useFormatter().hourCycle];
  return Math.ceil(widthEm * TEXT_VARIANTS[variant].fontSize * useWindowDimensions().fontScale);
}
