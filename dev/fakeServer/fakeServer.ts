import type {Mail} from '../../server/mailer';
import type {ApiTransport} from '../../src/services/apiTransport';
import {FAKE_REPLIES, type FakeServerState} from './replies';

export interface FakeServer extends ApiTransport {
  delayMs: number;
  /** If set, every request gets this status instead of its reply. */
  forcedStatus?: number;
  /** The mail that it has sent, newest first. */
  messages: Mail[];
}

function waitUnlessAborted(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

/** Answers in memory with canned JSON, and keeps no record. */
export function createFakeServer(
  services: FakeServerState['services'],
): FakeServer {
  const state: FakeServerState = {
    services,
    messages: [],
    codes: new Map(),
    uploads: new Map(),
  };
  const server: FakeServer = {
    delayMs: 0,
    messages: state.messages,
    async send(request) {
      await waitUnlessAborted(server.delayMs, request.signal);
      const createReply = FAKE_REPLIES[`${request.method} ${request.path}`];
      return createReply && server.forcedStatus === undefined
        ? createReply(request, state)
        : {status: server.forcedStatus ?? 404, body: {}};
    },
  };
  return server;
}
