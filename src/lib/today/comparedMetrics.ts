import type {MetricId} from '../../models/catalogue';
import type {FocusId} from '../../models/focus';

/** The metrics of each focus's weekly comparison, main measure first. */
export const COMPARED_METRICS = {
  loseWeight: ['weight', 'steps', 'exercise', 'dietaryEnergy'],
  sleep: ['sleep', 'steps', 'exercise', 'water'],
  sport: ['exercise', 'activeEnergy', 'sleep', 'steps'],
  heart: ['restingHeartRate', 'exercise', 'steps', 'sleep'],
  glucose: ['glucose', 'steps', 'exercise', 'water'],
  stress: ['hrv', 'sleep', 'steps', 'restingHeartRate'],
  womensHealth: ['sleep', 'water', 'steps', 'exercise'],
  fitness: ['steps', 'activeEnergy', 'exercise', 'sleep'],
} as const satisfies Record<FocusId, readonly MetricId[]>;

/** `timeInBed` replaces `sleep` where only time in bed is recorded. */
export type ComparedMetric =
  (typeof COMPARED_METRICS)[FocusId][number] | 'timeInBed';

/** Only amounts that the user sets a minimum for. A change in a body measure is never rated. */
const HIGHER_IS_BETTER: readonly ComparedMetric[] = [
  'steps',
  'exercise',
  'activeEnergy',
  'sleep',
  'water',
];

export function isImprovement(
  metric: ComparedMetric,
  changePercent = 0,
): boolean {
  return HIGHER_IS_BETTER.includes(metric) && Math.round(changePercent) > 0;
}
