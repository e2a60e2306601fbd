import type {LinkSource} from '../../services/surfaces';

export interface LinkQueue extends LinkSource {
  push(link: string): void;
}

/** Buffers the latest link until the navigator is ready for it. */
export function createLinkQueue(): LinkQueue {
  let subscriber: ((link: string) => void) | undefined;
  let pendingLink: string | undefined;

  function push(link: string): void {
    pendingLink = subscriber ? undefined : link;
    subscriber?.(link);
  }

  return {
    push,
    subscribe(listener) {
      subscriber = listener;
      if (pendingLink !== undefined) {
        push(pendingLink);
      }
      return () => {
        if (subscriber === listener) {
          subscriber = undefined;
        }
      };
    },
  };
}
