import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

const MIN_DISTINCT_CHARACTERS = 5;
const COMMON_START = /^(password|passw0rd|lösenord|timecard|qwertyuiop|abcdefghij|0?123456789)\P{L}*$/iu;

// Keyboards differ in whether å is one character or two.
const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id with 19 MiB and two passes, which are the library's defaults. */
export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

let decoy: Promise<string> | undefined;

/** Takes as long where there is no password to compare with, so that timing reveals no account. */
export async function passwordMatches(password: string, passwordHash: string | null): Promise<boolean> {
  decoy ??= hashPassword(randomUUID());
  const decoyHash = await decoy;
  return verify(passwordHash ?? decoyHash, normalised(password));
}

export function passwordFault(password: string, email: string): 'length' | 'guessable' | undefined {
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) return 'length';
  const isOwnName = [email, email.split('@')[0]!].some(
    (name) => name.toLowerCase() === password.toLowerCase(),
  );
  const isGuessable =
    isOwnName || COMMON_START.test(password) || new Set(password).size < MIN_DISTINCT_CHARACTERS;
  return isGuessable ? 'guessable' : undefined;
}
