import { INVITE_ALPHABET } from '@footprint/core/contract/accounts';
import { createHash, randomBytes, randomInt } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** A token has 256 random bits, so a fast hash is enough to make a stolen database useless for signing in. */
export const sha256 = (content: string | Buffer): string => createHash('sha256').update(content).digest('hex');

/** Random characters that can be read out over the phone. */
export const newCode = (length: number): string =>
  Array.from({ length }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
