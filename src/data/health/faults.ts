import {STORE_FAULTS, type StoreFault} from '../../models/days';

/** Health Connect's quota refills steadily, so a short wait often helps. */
const BACK_OFF_MS = [250, 1000, 4000];

export class StoreError extends Error {
  constructor(readonly fault: StoreFault) {
    super(`The health store answered: ${fault}`);
  }
}

const faultListeners = new Set<(fault: StoreFault) => void>();

/** True from a rate limit that outlasted the back-off until the next successful call. */
let isQuotaExhausted = false;

/** Calls `listener` for each failed store call, also where the caller recovers. Returns the unsubscribe function. */
export function subscribeToStoreFaults(
  listener: (fault: StoreFault) => void,
): () => void {
  faultListeners.add(listener);
  return () => void faultListeners.delete(listener);
}

/** Makes a bridge call, with back-off on a rate limit. Any rejection becomes a `StoreError`. */
export async function callStore<Result>(
  call: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 0; ; attempt++) {
    try {
      const result = await call();
      isQuotaExhausted = false;
      return result;
    } catch (error) {
      const fault =
        STORE_FAULTS.find(code => code === (error as {code?: string}).code) ??
        'failed';
      isQuotaExhausted ||= attempt === BACK_OFF_MS.length;
      if (fault !== 'rateLimited' || isQuotaExhausted) {
        faultListeners.forEach(listener => listener(fault));
        throw new StoreError(fault);
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, BACK_OFF_MS[attempt]),
      );
    }
  }
}

/** The store's fault, for a `catch`. Any other error is thrown on. */
export function faultOf(error: unknown): StoreFault {
  if (error instanceof StoreError) {
    return error.fault;
  }
  throw error;
}
