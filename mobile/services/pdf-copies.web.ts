/** A browser shows and shares a PDF from memory, so there are no copies. */
export const removePdfCopies = (): void => undefined;
