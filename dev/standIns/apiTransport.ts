import type {ApiTransport} from '../../src/services/apiTransport';

export interface DevApiTransport extends ApiTransport {
  /** Routes later requests to `target`: the real API or the fake server. */
  setTarget(target: ApiTransport): void;
}

/** Unreachable until it is given a target. */
export function createDevApiTransport(): DevApiTransport {
  let currentTarget: ApiTransport | undefined;
  return {
    async send(request) {
      if (!currentTarget) {
        throw new Error(`No target is set for ${request.path}`);
      }
      return currentTarget.send(request);
    },
    setTarget(target) {
      currentTarget = target;
    },
  };
}
