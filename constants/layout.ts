export const SPACE = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 40 } as const;

export const RADIUS = { page: 4, card: 16, overlay: 24, pill: 999 } as const;

export const SCREEN_GUTTER = SPACE.lg;
export const MIN_TARGET_SIZE = 48;
export const LARGE_CONTROL_HEIGHT = 56;
export const OUTLINE_WIDTH = 1.5;

/** From this window width, the tab bar becomes a side rail and a list shows its detail. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const MAX_CONTENT_WIDTH = 720;
/** Centres a screen's content between the gutters. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_GUTTER,
} as const;

export const PRESS_SCALE = 0.95;
export const SHORT_ANIMATION_MS = 150;
export const DISABLED_OPACITY = 0.45;
