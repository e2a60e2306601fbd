import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../../server/mailer';

const MAX_MESSAGE_COUNT = 200;

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  messages: Mail[];
  close(): Promise<void>;
}

/** A loopback SMTP server that keeps mail in memory and delivers none. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({subject = '', text = ''}) => {
          messages.unshift({to: envelope.rcptTo[0].address, subject, text});
          messages.splice(MAX_MESSAGE_COUNT);
          done();
        }, done);
    },
  });
  // A client that disconnects mid-message raises an error event.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtp.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
