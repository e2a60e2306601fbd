import type {DataKind, MetricId} from '../../src/models/catalogue';
import type {Sample} from '../../src/models/sample';
import type {Instant, TimeSpan} from '../../src/models/time';
import type {RoutePoint, Workout} from '../../src/models/workout';
import type {Characteristics} from '../../src/services/healthStore';

/**
 * What fills the stand-in store: a persona or an imported file. Values are in
 * the catalogue's base units and our own codes, and sources are not merged. The
 * store turns them into either platform's form and hides what lies after its clock.
 */
export interface HealthSource {
  person: Characteristics;
  /** Samples that touch the span, in order of start. Sleep states are under `sleep` alone. */
  samples(metric: MetricId, span: TimeSpan): Sample[];
  /** Workouts that start in the span, in order. Their sensors are ordinary samples. */
  workouts(span: TimeSpan): Workout[];
  workout(id: string): Workout | undefined;
  route(workoutId: string): RoutePoint[];
  firstStart(kind: DataKind): Instant | undefined;
}
