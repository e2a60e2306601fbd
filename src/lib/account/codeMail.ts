import {textOf} from '../../i18n';
import {CODE_LIFETIME_MIN} from '../../models/account';

export function buildCodeMail(code: string): {subject: string; text: string} {
  const t = textOf('account');
  return {
    subject: t('mail.subject'),
    text: t('mail.text', {code, minutes: CODE_LIFETIME_MIN}),
  };
}
