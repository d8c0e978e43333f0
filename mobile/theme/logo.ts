/** The mark, as strokes on a 96-point square: a clock whose hands make a tick. */
export const LOGO = {
  size: 96,
  strokeWidth: 8,
  paths: ['M64.2 16.8A35 35 0 1 0 82.6 42.8', 'M33.5 45.5 47 59 79 25'],
} as const;
