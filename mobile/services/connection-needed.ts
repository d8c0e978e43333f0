/** The server gave no verdict, so the same request may be tried again. */
export class ConnectionNeeded extends Error {
  constructor(readonly retryAfterMs: number = 0) {
    super('Connection needed');
  }
}
