import { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

export const FADE_DURATION_MS = 200;

// Reanimated skips every animation under reduced motion by default, but fades are what replaces the others.
export const FADE_IN = FadeIn.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);
export const FADE_OUT = FadeOut.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);
