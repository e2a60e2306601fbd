import type {
  PlannedNotification,
  SystemNotificationIds,
} from '../models/notification';
import type {LiveActivityState} from '../models/snapshot';

export interface Notifier {
  listIds(): Promise<SystemNotificationIds>;
  /** Displays `notification` at its `deliverAt`, or immediately if that has passed. */
  post(notification: PlannedNotification): Promise<void>;
  /** Removes the notification, whether scheduled or displayed. */
  cancel(id: string): Promise<void>;
}

/** ActivityKit on iOS, an ongoing notification on Android. There is at most one. */
export interface LiveActivityHost {
  /** Whether one is visible or scheduled. */
  exists(): Promise<boolean>;
  /** Resolves to false if the system refuses, as iOS does in the background. */
  start(state: LiveActivityState): Promise<boolean>;
  update(state: LiveActivityState): Promise<void>;
  end(): Promise<void>;
}

export interface SnapshotPublisher {
  /** Stores a `Snapshot` for widgets and voice shortcuts, and sends it to the watch. */
  publishSnapshot(json: string): Promise<void>;
}

export interface LinkSource {
  /** `listener` first receives the latest link that arrived without one. Returns the function that unsubscribes. */
  subscribe(listener: (link: string) => void): () => void;
}

/** The parts of the system that show the app's data while it is closed. */
export interface SurfaceServices {
  notifier: Notifier;
  liveActivity: LiveActivityHost;
  snapshotPublisher: SnapshotPublisher;
  links: LinkSource;
}
