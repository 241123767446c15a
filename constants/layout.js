export const GUTTER = 20;
export const GAP = 10;
export const SECTION_GAP = 20;
export const CARD_PADDING = 16;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 62;
export const TAB_DISC_SIZE = 74;
/** Room above the keyboard for a field's error message, or the button that follows it. */
export const KEYBOARD_CLEARANCE = 96;
export const DISABLED_OPACITY = 0.45;
/** Below this window width, side-by-side content stacks. */
export const COMPACT_WIDTH = 375;

export const RADII = { badge: 13, field: 14, card: 20, sheet: 28, capsule: 999 };
