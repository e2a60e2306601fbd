import type {SurfaceServices} from '../../services/surfaces';
import snapshotPublisher from '../specs/NativeSnapshotPublisher';
import {links} from './links';
import {liveActivity} from './liveActivity';
import {notifier} from './notifier';

export const surfaceServices: SurfaceServices = {
  notifier,
  liveActivity,
  snapshotPublisher,
  links,
};
