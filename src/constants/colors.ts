const lightColors = {
  background: '#F7F7F7',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  /** The outline of an input or an outlined button, which needs a contrast of 3:1. */
  controlBorder: '#8A8A8A',
  text: '#212121',
  secondaryText: '#666666',
  primaryFill: '#C29D59',
  onPrimaryFill: '#1A1A1A',
  primary: '#856524',
  primarySoft: '#C29D5926',
  error: '#C62828',
  success: '#2E7D32',
  warning: '#9A4A00',
  warningBackground: '#FFF1E0',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#09111C',
  surface: '#0E1B2B',
  border: '#30363D',
  controlBorder: '#6E7681',
  text: '#FFFFFF',
  secondaryText: '#B0B0B0',
  primary: '#C29D59',
  error: '#EF5350',
  success: '#66BB6A',
  warning: '#FFB74D',
  warningBackground: '#2E2718',
};

export const THEME_COLORS = { light: lightColors, dark: darkColors };
