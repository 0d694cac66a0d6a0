/** Spacing, sizes and durations. */

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, card: 20, gutter: 24, section: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const durations = { fast: 160, normal: 240, slow: 320 } as const;

export const TOUCH_TARGET_SIZE = 44;
