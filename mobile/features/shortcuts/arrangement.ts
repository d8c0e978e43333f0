const SHORTCUT_KEYS = [
  'clock',
  'absenceNow',
  'newAbsence',
  'scanReceipt',
  'trip',
  'timeReport',
  'payslips',
  'profile',
] as const;

export type ShortcutKey = (typeof SHORTCUT_KEYS)[number];

/** Its place in the list is its order. */
export interface Shortcut {
  key: ShortcutKey;
  favourite: boolean;
}

const favouritesFirst = (shortcuts: Shortcut[]): Shortcut[] => [
  ...shortcuts.filter(({ favourite }) => favourite),
  ...shortcuts.filter(({ favourite }) => !favourite),
];

/** The stored order, which may come from a release with other shortcuts, made complete. */
export function arranged(stored: Shortcut[]): Shortcut[] {
  const known = stored.filter(({ key }) => SHORTCUT_KEYS.includes(key));
  const added = SHORTCUT_KEYS.filter((key) => !known.some((shortcut) => shortcut.key === key));
  return [...known, ...added.map((key) => ({ key, favourite: false }))];
}

export const withFavouriteToggled = (shortcuts: Shortcut[], key: ShortcutKey): Shortcut[] =>
  favouritesFirst(shortcuts.map((one) => (one.key === key ? { key, favourite: !one.favourite } : one)));

/** A move stops at the line between the favourites and the rest. */
export function withMove(shortcuts: Shortcut[], from: number, to: number): Shortcut[] {
  const moved = [...shortcuts];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return favouritesFirst(moved);
}

export const canMove = (shortcuts: Shortcut[], from: number, to: number): boolean =>
  shortcuts[to]?.favourite === shortcuts[from]?.favourite;
