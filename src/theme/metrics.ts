export const RADIUS = { tile: 12, strip: 16, inner: 20, card: 24, feature: 32, sheet: 36 } as const;

export const GUTTER = 16;
export const TOUCH_TARGET = 48;
export const ROUND_TARGET = { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 };
export const TAB_BAR_HEIGHT = 68;
export const MOTION_MS = 250;
