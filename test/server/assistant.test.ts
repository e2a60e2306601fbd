import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {askLocally} from '../../dev/node/askLocally';
import {answerQuestion} from '../../server/assistant/answerQuestion';
import {phoneWith, sample} from '../support/phone';
import {setUpMockModel} from './support/mockModel';
import {setUpServer} from './support/server';

const server = setUpServer();
const model = setUpMockModel();
const FACTS = 'You recorded 8,000 steps yesterday.';
const OPEN_QUESTION = {question: 'How can I walk more?', isOpen: true};

beforeEach(() => {
  server.backend.context.model = model.client;
});

async function createRequest(overrides = {}) {
  const {core} = await phoneWith({
    samples: [sample('steps', 8000, '2027-01-06T09:00', '2027-01-06T10:00')],
  });
  const {payload} = await askLocally(core, 'Steps yesterday?');
  return {...payload, requestKey: randomUUID(), ...overrides};
}

async function askAsNewUser(overrides = {}) {
  const user = await server.signIn();
  return (
    await user.send('POST /assistant/ask', await createRequest(overrides))
  ).body;
}

test('an answer costs one credit', async () => {
  expect(await askAsNewUser()).toMatchObject({
    text: FACTS,
    creditsUsed: 1,
    profile: {trialCredits: 2},
  });
});

test('a retry with the same key is charged once', async () => {
  const [user, request] = [await server.signIn(), await createRequest()];
  await user.send('POST /assistant/ask', request);
  await user.send('POST /assistant/ask', request);
  expect((await user.getProfile()).trialCredits).toBe(2);
});

test('the fourth trial question gets 402', async () => {
  const user = await server.signIn();
  const statuses = [];
  for (let index = 0; index < 4; index++) {
    statuses.push(
      (await user.send('POST /assistant/ask', await createRequest())).status,
    );
  }
  expect(statuses).toEqual([200, 200, 200, 402]);
});

test('a diagnosis request is refused free, with the disclaimer', async () => {
  expect(
    await askAsNewUser({question: 'Do I have diabetes?', isOpen: true}),
  ).toMatchObject({
    text: expect.stringContaining('not a medical device'),
    profile: {trialCredits: 3},
  });
});

test('a question over 1,000 characters is rejected', async () => {
  expect(await askAsNewUser({question: 'a'.repeat(1001)})).toMatchObject({
    error: 'invalidRequest',
    field: 'question',
  });
});

test('a question that is not open never reaches the model', async () => {
  await askAsNewUser();
  expect(model.requests).toEqual([]);
});

test('the model words an open question with the given figures', async () => {
  const content =
    'You took 8,000 steps yesterday. A stroll after lunch adds more.';
  model.replies = [{content}];
  expect(await askAsNewUser(OPEN_QUESTION)).toMatchObject({
    text: content,
    creditsUsed: 1,
  });
});

test.each([
  ['another figure', {content: 'Aim for 10,000 steps.'}],
  ['a known number with another unit', {content: 'You burned 8,000 kcal.'}],
  ['a figure in words', {content: 'Walk nine thousand steps.'}],
  ['a medicine', {content: 'Try some ibuprofen.'}],
  ['an error status', {status: 500, body: '{}'}],
])(
  'a model reply with %s is replaced by the figures, free',
  async (_name, reply) => {
    model.replies = [reply];
    expect(await askAsNewUser(OPEN_QUESTION)).toMatchObject({
      text: expect.stringContaining(FACTS),
      creditsUsed: 0,
      profile: {trialCredits: 3},
    });
  },
);

test('a model that times out is replaced by the figures, free', async () => {
  model.replies = ['hang'];
  const answer = await answerQuestion(await createRequest(OPEN_QUESTION), {
    model: model.client,
    signal: AbortSignal.timeout(200),
  });
  expect(answer).toEqual({
    text: expect.stringContaining(FACTS),
    creditsUsed: 0,
  });
});

test('an answer that is ready after the deadline is not charged', async () => {
  server.backend.context.model = {
    async completeChat() {
      server.now += 16_000;
      return 'A stroll after lunch helps.';
    },
  };
  const user = await server.signIn();
  const {status} = await user.send(
    'POST /assistant/ask',
    await createRequest(OPEN_QUESTION),
  );
  expect([status, (await user.getProfile()).trialCredits]).toEqual([503, 3]);
});

test('a reported answer is stored once, in the account’s data', async () => {
  const user = await server.signIn();
  const report = {reason: 'wrong', question: 'Steps yesterday?', answer: FACTS};
  const body = {...report, requestKey: randomUUID()};
  await user.send('POST /assistant/reports', body);
  await user.send('POST /assistant/reports', body);
  expect((await user.send('GET /account')).body.answerReports).toMatchObject([
    report,
  ]);
});
