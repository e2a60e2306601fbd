import {createHash, createHmac} from 'node:crypto';

/** For values that cannot be guessed, such as tokens. */
export function computeHash(value: string | Buffer): Buffer {
  return createHash('sha256').update(value).digest();
}

/** For values that can be guessed, such as codes and addresses. */
export function computeKeyedHash(secret: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}
