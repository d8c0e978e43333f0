import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 10, tinted: 12, card: 14, header: 20, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 60;

/** Keeps lines readable on tablets and in a desktop browser. */
export const PAGE_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const CARD_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.1)';

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
