export const SPACE = { tight: 4, small: 8, medium: 12, large: 16, wide: 24 };
export const RADIUS = { control: 14, panel: 24, round: 100 };
export const TOUCH_SIZE = 48;
export const MAX_WIDTH = 640;

// Pretendard's digits differ in width, which makes a ticking clock jump.
export const NUMERALS = { fontVariant: ['tabular-nums'] };

export const CENTRED = { textAlign: 'center' };

export const COLUMN = {
  width: '100%',
  maxWidth: MAX_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.medium
};
