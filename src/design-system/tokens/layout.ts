export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const SCREEN_PADDING = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const PILL_RADIUS = 999;

export const shadows = {
  card: '0 4px 12px rgba(43, 33, 64, 0.05)',
  raised: '0 2px 8px rgba(43, 33, 64, 0.12)',
} as const;
