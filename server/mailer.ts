import {createTransport} from 'nodemailer';
import {HttpError} from './errors';

const SMTP_TIMEOUT_MS = 5000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({from, ...mail});
      } catch (cause) {
        throw new HttpError('unavailable', 'Mail cannot be sent', {cause});
      }
    },
  };
}
