import { createStore, del, get, keys, set } from 'idb-keyval';

import type { ReceiptFiles } from './receipt-files';

/** In IndexedDB, since a few images would fill localStorage, where the queue is. */
export function receiptFolder(name: string): ReceiptFiles {
  const store = createStore(name, 'images');

  // Kept as bytes: Safari's private windows store no Blob.
  async function partOf(id: string): Promise<Blob | null> {
    const bytes = await get<ArrayBuffer>(id, store);
    return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
  }

  return {
    partOf,
    keep: async (id, uri) => set(id, await (await fetch(uri)).arrayBuffer(), store),
    uriOf: (id) => partOf(id).then((image) => image && URL.createObjectURL(image)),
    remove: (id) => del(id, store),
    ids: async () => keys<string>(store),
  };
}
