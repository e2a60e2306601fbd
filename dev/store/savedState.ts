import type {TimeSpan} from '../../src/models/time';
import type {NewRow} from '../../src/services/healthStore';

const KEY = 'devStore.v1';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Change {
  type: string;
  touched?: TimeSpan;
  deletedId?: string;
}

/** What the app did to the store, which outlives a reload. */
export interface SavedState {
  requested: {read: string[]; write: string[]};
  entries: Record<string, {version: number; rows: NewRow[]}>;
  changes: Change[];
  consentedRoutes: string[];
}

export async function loadState(saved?: KeyValueStore): Promise<SavedState> {
  const text = await saved?.getItem(KEY);
  return text
    ? (JSON.parse(text) as SavedState)
    : {
        requested: {read: [], write: []},
        entries: {},
        changes: [],
        consentedRoutes: [],
      };
}

export async function saveState(
  state: SavedState,
  saved?: KeyValueStore,
): Promise<void> {
  await saved?.setItem(KEY, JSON.stringify(state));
}
