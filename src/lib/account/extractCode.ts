import {CODE_LENGTH} from '../../models/account';

/** The digits of the code field after an edit. A pasted code, or typing after a full one, replaces `previousCode`. */
export function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const overflows =
    digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = overflows ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
