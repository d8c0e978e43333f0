import type { Page } from '@timecard/domain';

/** Every item of one employee's list, which is small enough to hold whole. */
export async function allPages<Item>(getPage: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await getPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await getPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
