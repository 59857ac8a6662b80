export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

/** Vertical distance between cards. */
export const CARD_GAP = 12;

export const MIN_TARGET_SIZE = 48;
