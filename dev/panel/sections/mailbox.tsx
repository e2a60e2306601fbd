import {useEffect, useState, type ReactElement} from 'react';
import type {Mail} from '../../../server/mailer';
import {findCode} from '../../backend/findCode';
import {fetchMail, readServerFlags} from '../../preview/server';
import type {PanelProps, PanelSection} from '../section';

const POLL_MS = 1500;
const VISIBLE_COUNT = 3;
const ADDRESS_STYLE = {overflow: 'hidden', textOverflow: 'ellipsis'};

function Body({preview, services}: PanelProps): ReactElement {
  const {server} = readServerFlags(preview.address);
  const [messages, setMessages] = useState<Mail[]>([]);
  useEffect(() => {
    const loadMessages = (): void =>
      void fetchMail(services, server).then(setMessages, () => setMessages([]));
    loadMessages();
    const timer = setInterval(loadMessages, POLL_MS);
    return () => clearInterval(timer);
  }, [services, server]);

  return messages.length === 0 ? (
    <p>Sign-in codes arrive here. No mail leaves this computer.</p>
  ) : (
    <dl>
      {messages.slice(0, VISIBLE_COUNT).map((mail, index) => (
        <div key={index} title={mail.text}>
          <dt style={ADDRESS_STYLE}>{mail.to}</dt>
          <dd>{findCode([mail], mail.to)}</dd>
        </div>
      ))}
    </dl>
  );
}

export const section: PanelSection = {title: 'Mailbox', order: 64, Body};
