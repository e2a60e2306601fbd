import type {FocusId} from '../../models/focus';
import type {ReportId} from '../../models/report';

/** How many reports stay on top of a focus's order, with or without data. */
export const LEADING_REPORT_COUNT = 3;

// prettier-ignore
const REPORT_ORDERS: Record<FocusId, readonly ReportId[]> = {
  loseWeight: ['body', 'nutrition', 'activity', 'workouts', 'sleep', 'heart', 'vitals', 'mobility', 'respiration', 'medication', 'cycle', 'menopause'],
  sleep: ['sleep', 'heart', 'respiration', 'activity', 'nutrition', 'vitals', 'workouts', 'body', 'mobility', 'medication', 'cycle', 'menopause'],
  sport: ['workouts', 'heart', 'sleep', 'activity', 'nutrition', 'body', 'respiration', 'mobility', 'vitals', 'cycle', 'medication', 'menopause'],
  heart: ['heart', 'vitals', 'activity', 'medication', 'sleep', 'workouts', 'respiration', 'body', 'nutrition', 'mobility', 'cycle', 'menopause'],
  glucose: ['vitals', 'nutrition', 'activity', 'medication', 'body', 'sleep', 'workouts', 'heart', 'mobility', 'respiration', 'cycle', 'menopause'],
  stress: ['heart', 'sleep', 'respiration', 'activity', 'nutrition', 'workouts', 'vitals', 'cycle', 'menopause', 'medication', 'body', 'mobility'],
  womensHealth: ['cycle', 'menopause', 'sleep', 'body', 'vitals', 'nutrition', 'heart', 'activity', 'medication', 'workouts', 'respiration', 'mobility'],
  fitness: ['activity', 'workouts', 'heart', 'mobility', 'body', 'sleep', 'nutrition', 'respiration', 'vitals', 'medication', 'cycle', 'menopause'],
};

/** The focus's order before reports without data are moved to the end. */
export function getFocusReportOrder(
  focus: FocusId,
  tracksMenopause: boolean,
): ReportId[] {
  const order = [...REPORT_ORDERS[focus]];
  if (tracksMenopause) {
    order.splice(order.indexOf('menopause'), 1);
    order.splice(order.indexOf('cycle'), 0, 'menopause');
  }
  return order;
}

/** Moves `emptyReports` to the end, in the same order. The leading reports never move. */
export function moveEmptyReportsLast(
  order: readonly ReportId[],
  emptyReports: readonly ReportId[],
): ReportId[] {
  const trailing = order
    .slice(LEADING_REPORT_COUNT)
    .filter(id => emptyReports.includes(id));
  return [...order.filter(id => !trailing.includes(id)), ...trailing];
}

export function moveReport(
  order: readonly ReportId[],
  report: ReportId,
  toIndex: number,
): ReportId[] {
  const reordered = order.filter(id => id !== report);
  reordered.splice(toIndex, 0, report);
  return reordered;
}
