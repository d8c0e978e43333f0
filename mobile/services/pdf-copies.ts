import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Pdf } from './pdf';

const copiesFolder = (): Directory => new Directory(Paths.cache, 'pdf');

export interface PdfCopy {
  uri: string;
  remove: () => void;
}

function remove(folder: Directory): void {
  try {
    if (folder.exists) folder.delete();
  } catch {
    // The next start tries again.
  }
}

/** The viewer and the share sheet both need a file. A folder of its own lets it keep its name. */
export function writePdfCopy({ name, bytes }: Pdf): PdfCopy {
  const folder = new Directory(copiesFolder(), randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, `${name}.pdf`);
  file.create();
  file.write(bytes);
  return { uri: file.uri, remove: () => remove(folder) };
}

/** Removes every copy, also those that an app which was killed has left behind. */
export const removePdfCopies = (): void => remove(copiesFolder());
