/** A list as the API returns it. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
