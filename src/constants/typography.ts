import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';

export const FONT_ASSETS = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold };

export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 40, fontFamily: FONT_FAMILIES.semibold },
  largeTitle: { fontSize: 28, lineHeight: 36, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
};
