import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Core} from '../data/core';
import type {Formatter} from '../lib/format/formatter';
import type {Preferences} from '../models/preferences';
import type {LocalDate} from '../models/time';
import type {PlatformViews} from '../services/views';

export const CoreContext = createContext<Core | undefined>(undefined);
export const ViewsContext = createContext<PlatformViews | undefined>(undefined);

function provided<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Error('Used outside App');
  }
  return value;
}

/** For hooks/. Screens go through those hooks. */
export function useCore(): Core {
  return provided(useContext(CoreContext));
}

export function usePlatformViews(): PlatformViews {
  return provided(useContext(ViewsContext));
}

function useCoreValue<Value>(read: (core: Core) => Value): Value {
  const core = useCore();
  return useSyncExternalStore(core.subscribe, () => read(core));
}

export function useFormat(): Formatter {
  return useCoreValue(core => core.format);
}

export function usePreferences(): Preferences {
  return useCoreValue(core => core.preferences);
}

export function useToday(): LocalDate {
  return useCoreValue(core => core.today());
}
