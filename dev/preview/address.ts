import {createEmitter} from '../../src/data/emitter';

/** An empty value takes a flag away. */
export type Flags = Record<string, string | undefined>;

/** The preview's state, as flags in the page's address. */
export interface Address {
  /** A flag that has been read stays in the address as the app navigates. */
  get(name: string): string | undefined;
  set(flags: Flags): void;
  /** Sets the flags and loads the page again. */
  open(flags: Flags, path?: string): void;
  subscribe(listener: () => void): () => void;
}

export function pageAddress(): Address {
  const initial = new URLSearchParams(location.search);
  const kept: Flags = {};
  const changed = createEmitter();

  function withFlags(href: string): string {
    const url = new URL(href, location.href);
    for (const [name, value] of Object.entries(kept)) {
      if (value) {
        url.searchParams.set(name, value);
      } else {
        url.searchParams.delete(name);
      }
    }
    url.search = url.search.replace(/%(2C|2F|3A)/g, decodeURIComponent);
    return url.href;
  }

  function show(): void {
    const href = withFlags(location.href);
    if (href !== location.href) {
      history.replaceState(history.state, '', href);
    }
  }

  (window as {navigation?: EventTarget}).navigation?.addEventListener(
    'currententrychange',
    () => queueMicrotask(show),
  );

  return {
    get(name) {
      if (!(name in kept) && initial.has(name)) {
        kept[name] = initial.get(name) ?? undefined;
      }
      return kept[name] || undefined;
    },
    set(flags) {
      Object.assign(kept, flags);
      show();
      changed.emit();
    },
    open(flags, path = location.href) {
      Object.assign(kept, flags);
      location.assign(withFlags(path));
    },
    subscribe: changed.subscribe,
  };
}
