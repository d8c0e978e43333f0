/** The server also serves the web build. */
export const serverAddress = (): string => window.location.origin;
