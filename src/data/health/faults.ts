import {STORE_FAULTS, type StoreFault} from '../../models/days';

/** Health Connect's quota refills steadily, so a short wait often helps. */
const BACK_OFF_MS = [250, 1000, 4000];

export class StoreError extends Error {
  constructor(readonly fault: StoreFault) {
    super(`The health store answered: ${fault}`);
  }
}

/** Makes a bridge call, waiting out a rate limit. Whatever goes wrong becomes a `StoreError`. */
export async function callStore<Result>(
  call: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 0; ; attempt++) {
    try {
      return await call();
    } catch (error) {
      const fault =
        STORE_FAULTS.find(code => code === (error as {code?: string}).code) ??
        'failed';
      if (fault !== 'rateLimited' || attempt === BACK_OFF_MS.length) {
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
