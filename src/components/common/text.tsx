import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';

const STRUCK_THROUGH = { textDecorationLine: 'line-through' } as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  isStruckThrough?: boolean;
  align?: 'center' | 'right';
}

/** Shrinks, and so wraps, when it shares a row with other content. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isStruckThrough,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const themedStyle = { color: colors[color], textAlign: align, flexShrink: 1 };
  const weightStyle = weight && { fontFamily: FONT_FAMILIES[weight] };

  return (
    <NativeText
      {...textProps}
      style={[TEXT_VARIANTS[variant], themedStyle, weightStyle, isStruckThrough && STRUCK_THROUGH, style]}
    />
  );
}
