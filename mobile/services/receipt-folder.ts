import { Directory, File, Paths } from 'expo-file-system';

import type { ReceiptFiles } from './receipt-files';

/** Addresses are worked out anew each time, since iOS moves an app's folders when it is updated. */
export function receiptFolder(name: string): ReceiptFiles {
  const folder = (): Directory => new Directory(Paths.document, name);
  const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

  async function uriOf(id: string): Promise<string | null> {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  }

  return {
    uriOf,
    async keep(id, uri) {
      folder().create({ idempotent: true });
      await new File(uri).copy(fileOf(id));
    },
    async partOf(id) {
      const uri = await uriOf(id);
      // React Native's FormData takes a description of a file in place of a Blob.
      return uri === null ? null : ({ uri, name: 'receipt.jpg', type: 'image/jpeg' } as unknown as Blob);
    },
    async remove(id) {
      const file = fileOf(id);
      if (file.exists) file.delete();
    },
    ids: async () => (folder().exists ? folder().list() : []).map((file) => file.name.replace('.jpg', '')),
  };
}
