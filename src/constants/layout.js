export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { row: 12, tile: 16, hero: 20, sheet: 28 };
export const TAB_BAR = { height: 65, sideMargin: 20, minBottomMargin: 12 };
export const ANIMATION_DURATION_MS = 300;
