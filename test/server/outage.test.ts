import {expect, test} from 'vitest';
import {createHttpTransport} from '../../src/api/httpTransport';
import {askQuestion} from '../../src/data/assistant/askQuestion';
import {setConsent} from '../../src/data/assistant/chat';
import {analyzeMealText} from '../../src/data/meals/analysis';
import {loadDraft} from '../../src/data/meals/draft';
import {loadPremiumStatus} from '../../src/data/premium/premium';
import {syncAccount} from '../../src/data/sync/sync';
import {DAY_TAGS} from '../../src/data/tags/dayTags';
import {sample} from '../support/phone';
import {connectPhone} from './support/phones';
import {startProxy} from './support/proxy';
import {createEmail, setUpServer} from './support/server';

const server = setUpServer();
const OFFLINE = {failure: 'offline'};

async function connectToStoppedServer(email = createEmail()) {
  const phone = await connectPhone(server, email);
  const proxy = await startProxy({
    host: '127.0.0.1',
    port: Number(new URL(server.backend.url).port),
  });
  phone.services.api.setTarget(
    createHttpTransport(`http://127.0.0.1:${proxy.port}`),
  );
  proxy.setAvailable(false);
  return {phone, proxy};
}

test('an edit made while the server is stopped reaches another phone afterwards', async () => {
  const email = createEmail();
  const tag = {date: '2027-01-07', tag: 'travel'};
  const {phone, proxy} = await connectToStoppedServer(email);
  await phone.core.records.put(DAY_TAGS, tag);
  await expect(syncAccount(phone.core)).rejects.toMatchObject(OFFLINE);
  proxy.setAvailable(true);
  await syncAccount(await phone.restart());
  const {core} = await connectPhone(server, email);
  expect(await core.records.list(DAY_TAGS)).toEqual([tag]);
});

test('a meal description outlasts a stopped server and a restart', async () => {
  const {phone} = await connectToStoppedServer();
  await expect(analyzeMealText(phone.core, '2 eggs')).rejects.toMatchObject(
    OFFLINE,
  );
  expect((await loadDraft(await phone.restart())).text).toBe('2 eggs');
});

test('a question whose response was lost costs one credit with its retry', async () => {
  const {core, services} = await connectPhone(server, createEmail(), {
    samples: [sample('steps', 8000, '2027-01-06T10:00')],
  });
  const input = {
    question: 'How many steps yesterday?',
    requestKey: core.newId(),
  };
  const transport = createHttpTransport(server.backend.url);
  await setConsent(core, true);
  services.api.setTarget({
    async send(request) {
      await transport.send(request);
      throw new Error('ECONNRESET');
    },
  });
  await expect(askQuestion(core, input)).rejects.toMatchObject(OFFLINE);
  services.api.setTarget(transport);
  await askQuestion(core, input);
  expect((await loadPremiumStatus(core)).credits.trialCredits).toBe(2);
});
