/** A browser holds its photos in memory only. */
export const clearPhotoCache = (): Promise<void> => Promise.resolve();
