// Codegen wants the types in the spec's own file, so they are taken from there.
import type {Spec, StoreChange} from '../native/specs/NativeHealthStoreBridge';

export type {
  Bucket,
  BucketRun,
  ChangeCursor,
  Characteristics,
  FirstSample,
  NewRow,
  RouteRow,
  RowDetail,
  SamplePage,
  SampleRow,
  SeriesRow,
  StoreChange,
  StoreStatus,
  TypeAccess,
  TypeChanges,
  WorkoutEventRow,
  WorkoutPage,
  WorkoutRow,
} from '../native/specs/NativeHealthStoreBridge';

export interface HealthStoreBridge extends Omit<
  Spec,
  'getConstants' | 'onChange'
> {
  onChange(listener: (change: StoreChange) => void): {remove(): void};
}
