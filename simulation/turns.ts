import { setImmediate as appAtRest } from 'node:timers/promises';

/** Runs all that takes real time one piece after another, so that a seed always gives the same run. */
export class Turns {
  waiting = [];

  take(work) {
    return new Promise((resolve, reject) => {
      this.waiting.push(() => work().then(resolve, reject));
      this.running ??= this.runAll();
    });
  }

  /** Lets others go first. */
  async skip(count) {
    for (let turn = 0; turn < count; turn++) await this.take(async () => undefined);
  }

  async runAll() {
    await appAtRest();
    while (this.waiting.length > 0) {
      await this.waiting.shift()();
      await appAtRest();
    }
    this.running = undefined;
  }

  untilQuiet() {
    return (this.running ??= this.runAll());
  }
}
