import type { KeyValueStore } from './key-value-store';
import { Observable } from './observable';

export interface StoredFormat<Value> {
  version: number;
  empty: Value;
}

// Android writes a row of over 2 MB but can't read it back. A character takes at most 3 bytes.
const MAX_LENGTH = 650_000;

/** A versioned value under one key, so that each change is stored whole or not at all. */
export class StoredValue<Value> extends Observable<Value> {
  private text: string | null = null;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
    private readonly format: StoredFormat<Value>,
  ) {
    super(format.empty);
  }

  load(): Promise<void> {
    return this.change((value) => value);
  }

  /** Changes run one at a time, and are seen only once stored. */
  change(next: (value: Value) => Value): Promise<void> {
    const done = this.lastChange.then(async () => {
      // Read again each time: in a browser, another tab may have written since.
      const current = this.parse(await this.store.getItem(this.key));
      const value = next(current.value);
      let { text } = current;
      if (value !== current.value) {
        text = JSON.stringify({ version: this.format.version, value });
        if (text.length > MAX_LENGTH) throw new Error(`${this.key} is full`);
        await this.store.setItem(this.key, text);
      }
      this.text = text;
      this.set(value);
    });
    this.lastChange = done.catch(() => undefined);
    return done;
  }

  /** Waits for the changes asked for so far. */
  async idle(): Promise<void> {
    await this.lastChange;
  }

  private parse(text: string | null): { text: string | null; value: Value } {
    if (text === this.text) return { text, value: this.get() };
    if (text === null) return { text, value: this.format.empty };
    const { version, value } = JSON.parse(text) as { version: number; value: Value };
    // A newer release wrote it. It is left untouched for that release.
    if (version > this.format.version) throw new Error(`${this.key} has the newer format ${version}`);
    return { text, value };
  }
}
