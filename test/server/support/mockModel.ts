import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {
  createModelClient,
  type ModelClient,
} from '../../../server/model/modelClient';

/** `content` becomes a well-formed completion; `status` and `body` are sent as they are; `'hang'` never responds. */
export type MockReply =
  | {content: string; finishReason?: string}
  | {status: number; body: string}
  | 'hang';

function serializeReply(reply: Exclude<MockReply, 'hang'>) {
  if ('status' in reply) {
    return reply;
  }
  const choice = {
    message: {role: 'assistant', content: reply.content},
    finish_reason: reply.finishReason ?? 'stop',
  };
  return {status: 200, body: JSON.stringify({choices: [choice]})};
}

/**
 * Runs a loopback chat-completions server for one test file. Each request takes the next of `replies`.
 * To use it behind the API, assign `client` to `server.backend.context.model`.
 */
export function setUpMockModel() {
  const mock = {
    client: undefined as ModelClient,
    replies: [] as MockReply[],
    /** The JSON bodies received during the current test. */
    requests: [],
  };
  const httpServer = createServer(async (request, response) => {
    mock.requests.push(await json(request));
    const reply = mock.replies.shift() ?? {status: 500, body: '{}'};
    if (reply !== 'hang') {
      const {status, body} = serializeReply(reply);
      response.writeHead(status, {'content-type': 'application/json'});
      response.end(body);
    }
  });
  beforeAll(async () => {
    await new Promise<void>(resolve =>
      httpServer.listen(0, '127.0.0.1', resolve),
    );
    const {port} = httpServer.address() as AddressInfo;
    mock.client = createModelClient(
      `http://127.0.0.1:${port}/v1/chat/completions`,
    );
  });
  beforeEach(() => {
    mock.replies = [];
    mock.requests = [];
  });
  afterAll(() => {
    httpServer.closeAllConnections();
    httpServer.close();
  });
  return mock;
}
