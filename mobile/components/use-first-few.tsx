import { useState, type ReactNode } from 'react';

import { useT } from '@/i18n';

import { Button } from './button';

/** The start of a long list, and while there is more, the button that shows it all. */
export function useFirstFew<Item>(items: readonly Item[], count: number): [readonly Item[], ReactNode] {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || items.length <= count) return [items, null];
  const label = t('common.showAll', { count: items.length });
  const button = <Button variant="plain" label={label} onPress={() => setShowsAll(true)} />;
  return [items.slice(0, count), button];
}
