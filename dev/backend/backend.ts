import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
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
  const app = await createApp(context, {
    logLevel: 'error',
    trustProxy: 'loopback',
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {
    url,
    app,
    context,
    mailbox,
    async close() {
      await app.close();
      await mailbox.close();
    },
  };
}

/** A Vite plugin that serves the API under /api and the mailbox at /dev/mailbox. */
export function createBackendPlugin({app, mailbox}: Backend): Plugin {
  function mountBackend({middlewares}: ViteDevServer | PreviewServer): void {
    middlewares.use('/api', (request, response) =>
      app.routing(request, response),
    );
    middlewares.use('/dev/mailbox', (_request, response) => {
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify(mailbox.messages));
    });
  }
  return {
    name: 'daykeel-backend',
    configureServer: mountBackend,
    configurePreviewServer: mountBackend,
  };
}
