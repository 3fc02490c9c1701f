export const sizes = {
  touch: 44,
  input: 48,
  button: 52,
  addButton: 56,
} as const;

/** The maximum system font scale for text in a fixed-size grid. */
export const GRID_FONT_SCALE = 1.2;
