/** For work that can take a while. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export class Cancelled extends Error {}

const TIME_SLICE_MS = 30;
let timeSliceStart = 0;

// Concurrent tasks resume through a queue, so that they share one time slice.
const enqueueYield = createQueue();

async function renewExpiredTimeSlice(): Promise<void> {
  if (performance.now() - timeSliceStart > TIME_SLICE_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    timeSliceStart = performance.now();
  }
}

/** Yields to the event loop once the time slice has expired. Throws `Cancelled` if `signal` is aborted. */
export async function breathe(signal?: AbortSignal): Promise<void> {
  await enqueueYield(renewExpiredTimeSlice);
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

/** Options for each of `count` equal parts of a task, whose progress adds up to the whole's. */
export function splitTask(
  {signal, onProgress}: TaskOptions,
  count: number,
): TaskOptions[] {
  let done = 0;
  return Array.from({length: count}, () => {
    let own = 0;
    return {
      signal,
      onProgress(share) {
        done += share - own;
        own = share;
        onProgress?.(done / count);
      },
    };
  });
}

export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another. One that fails does not stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/** Shares one load among its callers, and forgets it if it fails. */
export function loadOnce<Key, Value>(
  loads: Map<Key, Promise<Value>>,
  key: Key,
  load: () => Promise<Value>,
): Promise<Value> {
  let loading = loads.get(key);
  if (!loading) {
    loading = load();
    loads.set(key, loading);
    loading.catch(() => loads.delete(key));
  }
  return loading;
}
