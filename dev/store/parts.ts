import type {Instant} from '../../src/models/time';
import type {HealthStoreBridge} from '../../src/services/healthStore';
import type {Access} from './access';
import type {StoreConditions} from './conditions';
import type {Contents} from './contents';
import type {Change, SavedState} from './savedState';

export interface StoreParts {
  conditions: StoreConditions;
  access: Access;
  contents: Contents;
  state: SavedState;
  /** Other apps' late changes, which are gone after a reload. */
  lateChanges: Change[];
  now: () => Instant;
}

/** Bridge calls that answer at once and throw where the bridge rejects. */
export type Answers<Call extends keyof HealthStoreBridge> = {
  [Name in Call]: (
    ...args: Parameters<HealthStoreBridge[Name]>
  ) => Awaited<ReturnType<HealthStoreBridge[Name]>>;
};

export const PAGE_SIZES = {ios: 5000, android: 1000};
