import type {
  ScheduledWeek,
  ScheduleInput,
  WeekParameters,
} from '../../models/planSchedule';
import type {DateRange, LocalDate} from '../../models/time';
import {datesIn} from '../calendar/ranges';
import {
  FULL_PERCENT,
  getReturnPercent,
  hasPregnancyLimits,
  type BreakPeriod,
} from './restrictions';
import {
  adaptVolume,
  MIN_MINUTES_PER_SESSION,
  resizeVolume,
  type VolumeLimits,
} from './volume';
import {getTrainingDays, getWeekRange} from './weeks';

/** Weekly rises compound, so the mean session stops at this multiple of its first length. */
const MAX_GROWTH_FACTOR = 2;

export interface ScheduleContext extends ScheduleInput {
  breakPeriods: readonly BreakPeriod[];
}

function findHoldReason(
  {pregnancies, breakPeriods}: ScheduleContext,
  range: DateRange,
): VolumeLimits['holdReason'] {
  const dates = datesIn(range);
  if (dates.some(date => hasPregnancyLimits(pregnancies, date))) {
    return 'pregnancy';
  }
  return dates.some(date => getReturnPercent(breakPeriods, date) < FULL_PERCENT)
    ? 'afterBreak'
    : undefined;
}

/** Plan sessions are slower than a 5 km effort by design, so a new block adopts only a faster pace. */
function getTargetBasis(
  {plan, maxBpm, savedWeeks, blockPaces}: ScheduleInput,
  weekStart: LocalDate,
  previousBasis: number,
): number {
  if (plan.targetType === 'hr' && maxBpm !== undefined) {
    return maxBpm;
  }
  return (
    savedWeeks.get(weekStart)?.targetBasis ??
    Math.min(previousBasis, blockPaces.get(weekStart) ?? Infinity)
  );
}

export function getFirstWeekParameters(input: ScheduleInput): WeekParameters {
  const {plan} = input;
  const range = getWeekRange(plan, 0);
  const days = getTrainingDays(plan, range.from);
  return {
    index: 0,
    range,
    days,
    volumeMin: resizeVolume(
      plan.volumeMin,
      plan.trainingDays[0].weekdays.length,
      days.weekdays.length,
    ),
    change: {reason: 'firstWeek', percent: 0, doneCount: 0, dueCount: 0},
    targetBasis: getTargetBasis(input, range.from, plan.targetBasis),
    starterLevel: 0,
  };
}

export function getNextWeekParameters(
  context: ScheduleContext,
  previous: ScheduledWeek,
): WeekParameters {
  const {plan, savedWeeks} = context;
  const range = getWeekRange(plan, previous.index + 1);
  const days = getTrainingDays(plan, range.from);
  const previousCount = previous.days.weekdays.length;
  const firstCount = plan.trainingDays[0].weekdays.length;
  const {volumeMin, change} = adaptVolume(
    previous.volumeMin,
    previous.sessions,
    {
      minVolumeMin: MIN_MINUTES_PER_SESSION * previousCount,
      maxVolumeMin: Math.floor(
        (MAX_GROWTH_FACTOR * plan.volumeMin * previousCount) / firstCount,
      ),
      // The previous week's last day is included, so that a fully eased week earns no rise.
      holdReason: findHoldReason(context, {...range, from: previous.range.to}),
    },
  );
  const savedVolumeMin =
    change.reason === 'unread'
      ? savedWeeks.get(range.from)?.volumeMin
      : undefined;
  const advances = change.reason === 'raised' || change.reason === 'atMaximum';
  return {
    index: previous.index + 1,
    range,
    days,
    volumeMin:
      savedVolumeMin ??
      resizeVolume(volumeMin, previousCount, days.weekdays.length),
    change,
    targetBasis: getTargetBasis(context, range.from, previous.targetBasis),
    starterLevel: previous.starterLevel + (advances ? 1 : 0),
  };
}
