import type {ProxyOptions} from 'vite';
import {createApp} from '../../server/app';
import type {Api, ServerContext} from '../../server/context';
import {connectDatabase} from '../../server/database/connection';
import {createMailer} from '../../server/mailer';
import {startMailbox, type Mailbox} from './mailbox';
import {createDevReceiptVerifier} from './receiptVerifier';

const DEV_SECRET = 'daykeel-development-only-hash-key';

export interface Backend {
  url: string;
  app: Api;
  context: ServerContext;
  mailbox: Mailbox;
  /** Vite's proxy settings for the API under /api and the mailbox at /dev/mailbox. */
  proxy: Record<string, ProxyOptions>;
  close(): Promise<void>;
}

/** The real API on a free loopback port, with a loopback mailbox and the dev receipt verifier. */
export async function startBackend(
  databaseUrl: string,
  overrides: Partial<ServerContext> = {},
): Promise<Backend> {
  const mailbox = await startMailbox();
  const now = overrides.now ?? Date.now;
  const context: ServerContext = {
    ...connectDatabase(databaseUrl),
    mailer: createMailer(mailbox.smtpUrl, 'Daykeel <sign-in@daykeel.test>'),
    secret: DEV_SECRET,
    now,
    verifyReceipt: createDevReceiptVerifier(now),
    ...overrides,
  };
  const app = await createApp(context, {logLevel: 'error'});
  app.get('/dev/mailbox', {schema: {hide: true}}, () => mailbox.messages);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {
    url,
    app,
    context,
    mailbox,
    proxy: {
      '/api/': {target: url, rewrite: path => path.slice('/api'.length)},
      '/dev/mailbox': {target: url},
    },
    async close() {
      await app.close();
      await mailbox.close();
    },
  };
}
