import {createEmitter} from '../../src/data/emitter';
import {
  createLinkQueue,
  type LinkQueue,
} from '../../src/data/surfaces/linkQueue';
import {
  isDelivered,
  type PlannedNotification,
} from '../../src/models/notification';
import type {LiveActivityState} from '../../src/models/snapshot';
import type {Clock} from '../../src/services/device';
import type {SurfaceServices} from '../../src/services/surfaces';

/** What the operating system would hold. */
export interface SurfaceState {
  /** Scheduled and displayed. */
  notifications: PlannedNotification[];
  liveActivity?: LiveActivityState;
  /** False simulates iOS in the background. */
  canStartLiveActivity: boolean;
  snapshotJson?: string;
}

export interface DevSurfaceServices extends SurfaceServices {
  links: LinkQueue;
  surfaces: {
    getState(): SurfaceState;
    setState(changes: Partial<SurfaceState>): void;
    subscribe(listener: () => void): () => void;
  };
}

export function createSurfaceServices(clock: Clock): DevSurfaceServices {
  const changed = createEmitter();
  let state: SurfaceState = {notifications: [], canStartLiveActivity: true};

  function setState(changes: Partial<SurfaceState>): void {
    state = {...state, ...changes};
    changed.emit();
  }

  const listOthers = (id: string): PlannedNotification[] =>
    state.notifications.filter(item => item.id !== id);

  const listIds = (wasDelivered: boolean): string[] =>
    state.notifications
      .filter(item => isDelivered(item, clock.now()) === wasDelivered)
      .map(({id}) => id);

  return {
    surfaces: {getState: () => state, setState, subscribe: changed.subscribe},
    links: createLinkQueue(),
    notifier: {
      listIds: async () => ({
        scheduled: listIds(false),
        displayed: listIds(true),
      }),
      post: async item =>
        setState({notifications: [...listOthers(item.id), item]}),
      cancel: async id => setState({notifications: listOthers(id)}),
    },
    liveActivity: {
      exists: async () => state.liveActivity !== undefined,
      async start(liveActivity) {
        if (state.canStartLiveActivity) {
          setState({liveActivity});
        }
        return state.canStartLiveActivity;
      },
      update: async liveActivity => setState({liveActivity}),
      end: async () => setState({liveActivity: undefined}),
    },
    snapshotPublisher: {
      publishSnapshot: async snapshotJson => setState({snapshotJson}),
    },
  };
}
