import type {Mail} from '../../server/mailer';

/** The sign-in code in the newest of `messages` to `email`. */
export function findCode(messages: Mail[], email: string): string {
  const code = messages.find(({to}) => to === email)?.text.match(/\b\d{6}\b/);
  if (!code) {
    throw new Error(`The mailbox holds no code for ${email}`);
  }
  return code[0];
}
