import {beforeEach, expect, test, vi} from 'vitest';
import {readLabels} from '../../server/meals/analyzePhotos';
import {createOcrPool} from '../../server/meals/labels/ocrPool';
import {readPlates} from '../../server/meals/readPlates';
import {drawBlankImage, drawLabel} from '../support/meals';
import {setUpMockModel} from './support/mockModel';
import {setUpServer} from './support/server';

/** Long enough that no result depends on the machine's speed. */
const OCR_TIMEOUT_MS = 120_000;
vi.setConfig({testTimeout: OCR_TIMEOUT_MS});

const server = setUpServer();
const model = setUpMockModel();
beforeEach(() => {
  server.backend.context.photoDeadlineMs = OCR_TIMEOUT_MS;
  server.backend.context.model = undefined;
});

const drawPlate = () => drawBlankImage().jpeg().toBuffer();
const BANANA_REPLY = {
  content: JSON.stringify({foods: [{name: 'banana', grams: 200, kcal: 9999}]}),
};

function enableModel(...replies) {
  server.backend.context.model = model.client;
  model.replies = replies;
}

async function sendPhotos({token}, photos) {
  const body = new FormData();
  body.append('requestKey', 'request-1');
  photos.forEach(photo => body.append('photos', new Blob([photo])));
  const response = await fetch(`${server.backend.url}/meals/analyze`, {
    method: 'POST',
    headers: {authorization: `Bearer ${token}`},
    body,
  });
  return {status: response.status, body: await response.json()};
}

test('text is analysed free of charge', async () => {
  const user = await server.signIn();
  const {body} = await user.send('POST /meals/analyze', {text: '100 g banana'});
  expect(body).toMatchObject({
    items: [
      {name: 'Banana', grams: 100, kcal: 89, foodGroup: 'fruit', servings: 0.7},
    ],
    creditsUsed: 0,
  });
});

test.each([{text: 'a'.repeat(1001)}, {text: ' '}, {}, {photos: ['a']}])(
  'invalid body %# is refused',
  async body => {
    const user = await server.signIn();
    expect((await user.send('POST /meals/analyze', body)).status).toBe(400);
  },
);

test('a label is read, and a plate beside it gets no item', async () => {
  const label = await (await drawLabel()).jpeg().toBuffer();
  const {body} = await sendPhotos(await server.signIn(), [
    await drawPlate(),
    label,
  ]);
  expect(body).toMatchObject({
    items: [{grams: 35, kcal: 168}],
    unreadPhotos: [0],
    creditsUsed: 0,
  });
});

test.each([
  [400, 'at most 5 photos', async () => Array(6).fill(await drawPlate())],
  [413, 'exceeds 10 MB', async () => [Buffer.alloc(15_000_000)]],
  [
    413,
    'exceeds 50 megapixels',
    async () => [
      await drawBlankImage(7100, 7100).jpeg({optimiseCoding: false}).toBuffer(),
    ],
  ],
  [
    415,
    'Photo 2 is not',
    async () => [
      await drawPlate(),
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
    ],
  ],
  [
    415,
    'Photo 1 is not',
    async () => [
      (await (await drawLabel()).png().toBuffer()).subarray(0, 2000),
    ],
  ],
])('an upload gets %d "%s"', async (status, message, createPhotos) => {
  expect(
    await sendPhotos(await server.signIn(), await createPhotos()),
  ).toMatchObject({status, body: {message: expect.stringContaining(message)}});
});

test('the server says whether it reads plates', async () => {
  const user = await server.signIn();
  expect((await user.send('GET /meals/capabilities')).body).toEqual({
    readsPlates: false,
  });
  enableModel();
  expect((await user.send('GET /meals/capabilities')).body).toEqual({
    readsPlates: true,
  });
});

test("a plate's energy comes from the food table, not from the model", async () => {
  enableModel(BANANA_REPLY);
  const {body} = await sendPhotos(await server.signIn(), [await drawPlate()]);
  expect(body.items).toMatchObject([
    {grams: 200, kcal: 178, doubt: 'estimate'},
  ]);
});

test('a plate costs one credit, also when it is retried', async () => {
  enableModel(BANANA_REPLY, BANANA_REPLY);
  const user = await server.signIn();
  await sendPhotos(user, [await drawPlate()]);
  expect(
    (await sendPhotos(user, [await drawPlate()])).body.profile.trialCredits,
  ).toBe(2);
});

test.each([
  [503, {content: 'A lovely salad'}],
  [503, {status: 500, body: '{}'}],
  [200, {content: '{"foods": []}'}],
])(
  'a model reply without food gives %d and costs nothing: %j',
  async (status, reply) => {
    enableModel(reply);
    const user = await server.signIn();
    expect((await sendPhotos(user, [await drawPlate()])).status).toBe(status);
    expect((await user.getProfile()).trialCredits).toBe(3);
  },
);

test('without credits the model is not called', async () => {
  enableModel(BANANA_REPLY);
  const user = await server.signIn();
  await server.runSql(
    'update accounts set trial_spent_count = 3 where id = $1',
    [user.id],
  );
  expect((await sendPhotos(user, [await drawPlate()])).status).toBe(402);
  expect(model.requests).toEqual([]);
});

test('the deadline ends a model request that hangs', async () => {
  model.replies = ['hang'];
  await expect(
    readPlates(model.client, [await drawPlate()], AbortSignal.timeout(100)),
  ).rejects.toThrow();
});

test('the deadline ends running and queued OCR', async () => {
  const photos = Array(4).fill(await drawPlate());
  await expect(
    readLabels(photos, createOcrPool(), AbortSignal.timeout(100)),
  ).rejects.toThrow('deadline');
});
