import {MAX_QUESTION_LENGTH} from '../../../src/models/assistant';
import {askLocally} from '../../node/askLocally';
import type {Command} from '../command';

export const command: Command = {
  usage: 'ask "QUESTION"',
  options: {},
  async run({words, openApp}) {
    const question = words.join(' ').trim();
    if (question === '' || question.length > MAX_QUESTION_LENGTH) {
      throw new Error(
        `QUESTION must have 1 to ${MAX_QUESTION_LENGTH} characters.`,
      );
    }
    const {text, creditsUsed} = await askLocally(await openApp(), question);
    return {text, creditsUsed};
  },
};
