import type {Calendar} from '../../lib/calendar/calendar';
import type {Platform} from '../../models/metric';
import type {Clock} from '../../services/device';
import type {HealthStoreBridge} from '../../services/healthStore';
import type {Records} from '../storage/records';
import type {StoreAccess} from './access';
import type {ChangeTracker} from './changeTracker';
import type {DayCache} from './dayCache';
import type {StoreReader} from './storeReader';

/** What the files of this folder share. The rest of the app sees only `Health`. */
export interface HealthParts {
  platform: Platform;
  bridge: HealthStoreBridge;
  reader: StoreReader;
  access: StoreAccess;
  tracker: ChangeTracker;
  dayCache: DayCache;
  records: Records;
  clock: Clock;
  calendar(): Calendar;
}
