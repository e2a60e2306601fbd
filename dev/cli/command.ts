import type {ParseArgsConfig} from 'node:util';
import type {Core} from '../../src/data/core';

export type Flags = Record<
  string,
  string | boolean | (string | boolean)[] | undefined
>;

export interface Invocation {
  flags: Flags;
  /** What followed the command's name, besides flags. */
  words: string[];
  /** Opens the app on `--store` at `--now`, as a premium user. */
  openApp(): Promise<Core>;
}

/** Each file in commands/ exports one as `command`, and is called by its file's name. */
export interface Command {
  usage: string;
  options: NonNullable<ParseArgsConfig['options']>;
  /** Text and bytes are written as they are, and anything else as JSON. */
  run(invocation: Invocation): Promise<string | Uint8Array | object>;
}

/** One of the allowed words, in any case. */
export function choice<Word extends string>(
  flag: string,
  given: Flags[string],
  allowed: readonly Word[],
): Word {
  const word = allowed.find(
    each =>
      typeof given === 'string' &&
      each.toLowerCase() === given.trim().toLowerCase(),
  );
  if (!word) {
    throw new Error(`--${flag} must be one of: ${allowed.join(', ')}.`);
  }
  return word;
}
