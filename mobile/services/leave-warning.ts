/** Only a browser can be closed or reloaded over typed text with a chance to ask first. */
export const warnBeforeLeaving = (): (() => void) => () => undefined;
