export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const RADIUS = { detailCard: 16, sheet: 20, listCard: 24, pill: 28 } as const;

export const MIN_TARGET_SIZE = 44;
export const MAIN_CONTROL_HEIGHT = 56;
export const PRESSED_OPACITY = 0.65;
