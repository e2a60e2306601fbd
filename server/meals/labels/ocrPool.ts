import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {MINUTE_MS} from '../../../src/models/time';
import {HttpError} from '../../errors';
import type {PhotoResult} from './readPhoto';

export interface OcrPool {
  /** Waits for a free worker. Rejects if the worker fails or `signal` aborts. */
  readPhoto(upload: Buffer, signal: AbortSignal): Promise<PhotoResult>;
  close(): void;
}

const MAX_WORKER_COUNT = availableParallelism() >= 4 ? 2 : 1;
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

function startWorker(): ChildProcess {
  return fork(join(__dirname, 'ocrWorker.ts'), {
    cwd: __dirname,
    execArgv: ['--import', 'tsx'],
    // The worker parses uploaded images, so it inherits none of the server's secrets.
    env: {
      PATH: process.env.PATH,
      TMPDIR: process.env.TMPDIR,
      ORT_DISABLE_TELEMETRY: '1',
    },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

async function runOnWorker(
  worker: ChildProcess,
  upload: Buffer,
  signal: AbortSignal,
): Promise<PhotoResult> {
  const reportExit = (): boolean =>
    worker.emit(
      'error',
      new HttpError('unavailable', 'The OCR process exited'),
    );
  worker.once('exit', reportExit);
  try {
    worker.send(upload);
    const [result] = (await once(worker, 'message', {signal})) as [PhotoResult];
    return result;
  } finally {
    worker.off('exit', reportExit);
  }
}

/**
 * Workers start on demand. They are processes, not threads, because native inference cannot be
 * interrupted in a thread, and a crash or memory exhaustion in it must not end the server.
 */
export function createOcrPool(): OcrPool {
  const idleTimers = new Map<ChildProcess, NodeJS.Timeout>();
  const waiters = new Set<() => void>();
  let activeCount = 0;

  async function acquireSlot(signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    if (activeCount < MAX_WORKER_COUNT) {
      activeCount++;
      return;
    }
    await new Promise<void>((resolve, reject) => {
      waiters.add(resolve);
      signal.addEventListener('abort', () => {
        waiters.delete(resolve);
        reject(signal.reason as Error);
      });
    });
  }

  /** Passes the slot to the longest-waiting task. */
  function releaseSlot(): void {
    const [waiter] = waiters;
    if (waiter) {
      waiters.delete(waiter);
      waiter();
    } else {
      activeCount--;
    }
  }

  function removeIdleWorker(worker: ChildProcess): ChildProcess {
    clearTimeout(idleTimers.get(worker));
    idleTimers.delete(worker);
    return worker;
  }

  function stopWorker(worker: ChildProcess): void {
    // A write that is still pending fails once the worker is gone.
    removeIdleWorker(worker)
      .on('error', () => undefined)
      .kill('SIGKILL');
  }

  return {
    async readPhoto(upload, signal) {
      await acquireSlot(signal);
      const idleWorker = [...idleTimers.keys()].find(
        ({connected}) => connected,
      );
      const worker = idleWorker ? removeIdleWorker(idleWorker) : startWorker();
      try {
        const result = await runOnWorker(worker, upload, signal);
        idleTimers.set(worker, setTimeout(stopWorker, IDLE_TIMEOUT_MS, worker));
        return result;
      } catch (error) {
        stopWorker(worker);
        throw error;
      } finally {
        releaseSlot();
      }
    },
    close: () => [...idleTimers.keys()].forEach(stopWorker),
  };
}
