import type {PregnancyProgress} from '../../models/lifeStage';
import type {DateRange} from '../../models/time';
import {addDays} from '../calendar/dates';
import {
  getGestationStart,
  SECOND_TRIMESTER_WEEK,
  THIRD_TRIMESTER_WEEK,
} from './progress';

/** In completed weeks, both included. */
const MILESTONE_WEEKS = [
  {id: 'datingScan', firstWeek: 9, lastWeek: 14},
  {
    id: 'secondTrimester',
    firstWeek: SECOND_TRIMESTER_WEEK,
    lastWeek: SECOND_TRIMESTER_WEEK,
  },
  {id: 'firstMovements', firstWeek: 16, lastWeek: 24},
  {id: 'anatomyScan', firstWeek: 18, lastWeek: 21},
  {id: 'glucoseTest', firstWeek: 24, lastWeek: 28},
  {
    id: 'thirdTrimester',
    firstWeek: THIRD_TRIMESTER_WEEK,
    lastWeek: THIRD_TRIMESTER_WEEK,
  },
  {id: 'earlyTerm', firstWeek: 37, lastWeek: 37},
  {id: 'fullTerm', firstWeek: 39, lastWeek: 39},
  {id: 'lateTerm', firstWeek: 41, lastWeek: 41},
] as const;

export interface Milestone {
  id: (typeof MILESTONE_WEEKS)[number]['id'];
  firstWeek: number;
  lastWeek: number;
  range: DateRange;
  /** By the calendar alone: `past` does not mean that a scan or test took place. */
  status: 'past' | 'current' | 'upcoming';
}

export function listMilestones({
  interval,
  week,
}: PregnancyProgress): Milestone[] {
  const start = getGestationStart(interval);
  return MILESTONE_WEEKS.map(milestone => {
    const {firstWeek, lastWeek} = milestone;
    const startedStatus = week > lastWeek ? 'past' : 'current';
    return {
      ...milestone,
      range: {
        from: addDays(start, firstWeek * 7),
        to: addDays(start, lastWeek * 7 + 6),
      },
      status: week < firstWeek ? 'upcoming' : startedStatus,
    };
  });
}
