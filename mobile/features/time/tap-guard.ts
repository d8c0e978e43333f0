import type { Instant } from '@timecard/domain';

const DOUBLE_TAP_MS = 700;

/** Makes a double tap one action: it ignores taps while one is being stored, and for a moment after. */
export class TapGuard {
  private lastTapAt = -Infinity;
  private busy = false;

  constructor(private readonly now: () => Instant) {}

  async once<Result>(action: (tappedAt: Instant) => Promise<Result>): Promise<Result | undefined> {
    const tappedAt = this.now();
    if (this.busy || Math.abs(Date.parse(tappedAt) - this.lastTapAt) < DOUBLE_TAP_MS) return undefined;
    this.busy = true;
    try {
      const result = await action(tappedAt);
      this.lastTapAt = Date.parse(tappedAt);
      return result;
    } finally {
      this.busy = false;
    }
  }
}
