import type { Language, Words } from './language';

interface RefusalDetails {
  /** The input field at fault. */
  field?: string;
  /** The record that stands in the way. */
  refId?: string;
}

/** A refusal as it travels over HTTP. */
export interface RefusalBody extends RefusalDetails {
  code: string;
  message: string;
}

/** A rule's "no": a stable code for programs, and a sentence for people. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly words: Words,
    readonly details: RefusalDetails = {},
    readonly status: number = 422,
  ) {
    super(words.en);
  }

  toBody(language: Language): RefusalBody {
    return { code: this.code, message: this.words[language], ...this.details };
  }
}

export const notFound = (): Refusal =>
  new Refusal('not_found', { en: 'There is no such record.', sv: 'Posten finns inte.' }, {}, 404);

/** Runs a rule, and returns its refusal instead of throwing it. */
export function attempt<Result>(rule: () => Result): Result | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
