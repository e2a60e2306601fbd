import {expect, test} from 'vitest';
import {setUpMockModel} from './support/mockModel';

const model = setUpMockModel();

const completeChat = (overrides = {}) =>
  model.client.completeChat({
    systemPrompt: 'Be brief.',
    userText: 'Hello',
    maxTokens: 50,
    signal: AbortSignal.timeout(10_000),
    ...overrides,
  });

test('resolves to the trimmed text of the reply', async () => {
  model.replies = [{content: ' Hi there\n'}];
  expect(await completeChat()).toBe('Hi there');
});

test('sends an image as a data URL after the text', async () => {
  model.replies = [{content: 'A plate'}];
  await completeChat({
    images: [{mediaType: 'image/jpeg', bytes: Buffer.from('abc')}],
  });
  expect(model.requests[0].messages[1].content).toEqual([
    {type: 'text', text: 'Hello'},
    {type: 'image_url', image_url: {url: 'data:image/jpeg;base64,YWJj'}},
  ]);
});

test('rejects at the deadline when the model does not respond', async () => {
  model.replies = ['hang'];
  await expect(
    completeChat({signal: AbortSignal.timeout(200)}),
  ).rejects.toThrow();
});

test.each([
  ['an error status', {status: 500, body: '{}'}],
  ['a body that is not JSON', {status: 200, body: '<html>'}],
  ['no choice', {status: 200, body: '{"choices":[]}'}],
  ['empty content', {content: ' '}],
  ['truncated content', {content: 'You walked 8', finishReason: 'length'}],
  ['an oversized body', {content: 'a'.repeat(300_000)}],
])('rejects a reply with %s', async (_name, reply) => {
  model.replies = [reply];
  await expect(completeChat()).rejects.toThrow();
});
