import type { Words } from '../language';
import { Refusal } from '../refusal';
import { REQUIRED } from '../values/messages';
import { MAX_WHOLE_DIGITS, toMoney, type Money } from './money';

// Swedish prices end in `:-` or `kr`.
const PRICE_ENDING = /\s*([:,.][-–]|kr\.?)$/i;
const EITHER_WAY = /^([1-9]\d{0,2})[.,](\d{3})$/;
// Thousands are grouped by one mark throughout, and the decimals follow another.
const SUM = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,:])(\d*))?$/;

/** Reads a sum as people type it, such as `1 249,50` or `1,249.50`. Never guesses. */
export function readTypedMoney(typed: string, field?: string): Money {
  const refused = (code: string, words: Words): Refusal => new Refusal(code, words, { field });
  const text = typed.trim().replace(PRICE_ENDING, '').replace(/\s+/g, ' ').replaceAll('’', "'");
  if (typed.trim() === '') throw refused('invalid_input', REQUIRED);

  const [, thousands, rest] = EITHER_WAY.exec(text) ?? [];
  if (rest) {
    throw refused('amount_ambiguous', {
      en: `${text} can be read in two ways. Type ${thousands}${rest}, or use at most two decimals.`,
      sv: `${text} kan läsas på två sätt. Skriv ${thousands}${rest}, eller använd högst två decimaler.`,
    });
  }

  const isNegative = /^[-−]/.test(text);
  const [, grouped = '', groupMark, decimalMark, decimals = ''] = SUM.exec(text.slice(+isNegative)) ?? [];
  const whole = grouped.replace(/\D/g, '');
  if (whole + decimals === '' || (groupMark !== undefined && groupMark === decimalMark)) {
    throw refused('amount_unreadable', {
      en: 'Enter a sum in digits, such as 1249.50.',
      sv: 'Ange ett belopp med siffror, som 1249,50.',
    });
  }
  if (decimals.length > 2) {
    throw refused('amount_decimals', { en: 'Use at most two decimals.', sv: 'Använd högst två decimaler.' });
  }
  if (whole.length > MAX_WHOLE_DIGITS) {
    throw refused('amount_too_large', { en: 'This sum is too large.', sv: 'Beloppet är för stort.' });
  }
  return toMoney(`${isNegative ? '-' : ''}${whole || '0'}.${decimals}`);
}
