/** One employee's receipt images that have not been sent yet. They outlive a restart. */
export interface ReceiptFiles {
  /** Copies an image out of the cache, which the phone may empty at any time. */
  keep(id: string, uri: string): Promise<void>;
  /** What an `Image` can show; null if there is no such file. */
  uriOf(id: string): Promise<string | null>;
  /** What `FormData` can send; null if there is no such file. */
  partOf(id: string): Promise<Blob | null>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}
