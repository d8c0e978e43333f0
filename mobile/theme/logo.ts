/** The mark, as strokes on a 96-point square: a clock whose hands make a tick. */
export const LOGO = {
  size: 96,
  strokeWidth: 7,
  paths: [
    'M48 11a37 37 0 1 0 0 74 37 37 0 1 0 0-74Z',
    'M36 40 48 52 64 33',
    'M48 12v7M84 48h-7M48 84v-7M12 48h7',
  ],
} as const;
