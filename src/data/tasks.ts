/** For work that can take a while. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export class Cancelled extends Error {}

const LONGEST_BUSY_MS = 30;
let lastBreathAt = 0;

/** Call it between pieces of long work: it lets the screen draw, and throws once cancelled. */
export async function breathe(signal?: AbortSignal): Promise<void> {
  if (performance.now() - lastBreathAt > LONGEST_BUSY_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    lastBreathAt = performance.now();
  }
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
