import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {concatBytes} from '@noble/ciphers/utils.js';
import {blake2s} from '@noble/hashes/blake2.js';
import {base64, base64urlnopad} from '@scure/base';
import {strFromU8, strToU8} from 'fflate';
import type {Services} from '../../services';

const KEY_NAME = 'storageKey';
const KEY_BYTES = 32;
const NONCE_BYTES = 24;
const ALIAS_BYTES = 12;

export interface Cipher {
  seal(value: unknown): string;
  /** `undefined` for a value that was damaged. */
  open(sealed: string): unknown;
  /** A stable stand-in for a name, since names such as `pregnancy` tell enough. */
  alias(name: string): string;
}

/** The key is made on first use and stays in the keychain. */
export async function openCipher({
  secrets,
  device,
}: Pick<Services, 'secrets' | 'device'>): Promise<Cipher> {
  let stored = await secrets.get(KEY_NAME);
  if (stored === undefined) {
    stored = base64.encode(device.randomBytes(2 * KEY_BYTES));
    await secrets.set(KEY_NAME, stored);
  }
  const keys = base64.decode(stored);
  const valueKey = keys.slice(0, KEY_BYTES);
  const nameKey = keys.slice(KEY_BYTES);

  return {
    seal(value) {
      const nonce = device.randomBytes(NONCE_BYTES);
      return base64.encode(
        concatBytes(
          nonce,
          xchacha20poly1305(valueKey, nonce).encrypt(
            strToU8(JSON.stringify(value)),
          ),
        ),
      );
    },
    open(sealed) {
      try {
        const bytes = base64.decode(sealed);
        return JSON.parse(
          strFromU8(
            xchacha20poly1305(valueKey, bytes.subarray(0, NONCE_BYTES)).decrypt(
              bytes.subarray(NONCE_BYTES),
            ),
          ),
        ) as unknown;
      } catch {
        return undefined;
      }
    },
    alias: name =>
      base64urlnopad.encode(
        blake2s(strToU8(name), {key: nameKey, dkLen: ALIAS_BYTES}),
      ),
  };
}
