export const GUTTER = 20;
export const TOUCH_TARGET = 44;
export const CARD_RADIUS = 10;
export const BUTTON_RADIUS = 6;
