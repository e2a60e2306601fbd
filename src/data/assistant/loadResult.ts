import {evaluateGoals} from '../../lib/assistant/evaluation/evaluateGoals';
import {evaluateQuery} from '../../lib/assistant/evaluation/evaluateQuery';
import {getTraits} from '../../lib/assistant/subjects';
import {TREND_WARM_UP_DAYS} from '../../lib/body/weightTrend';
import {addDays, earlierOf, laterOf} from '../../lib/calendar/dates';
import {dayCount, daysEnding, includesDate} from '../../lib/calendar/ranges';
import {computeCycleStatistics} from '../../lib/cycle/statistics';
import {getPreviousRange} from '../../lib/reports/periods';
import {SYMPTOM_IDS} from '../../models/catalogue/symptoms';
import type {Finding, QueryResult} from '../../models/finding';
import {ALL_TIME_START, type Query, type Subject} from '../../models/query';
import type {DateRange, LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadCycle} from '../cycle/cycle';
import {loadCardsFor} from '../goals/goalCards';
import {loadGoals} from '../goals/goals';
import {DAY_TAGS} from '../tags/dayTags';
import {loadObservations} from './observations';

/** The latest record is sought in this many days first, so that its cost does not follow the size of the store. */
const RECENT_DAY_COUNT = 60;

async function loadFirstDate(core: Core, subject: Subject): Promise<LocalDate> {
  const {kind} = getTraits(subject);
  const firstDate = kind
    ? await core.health.firstDate(
        subject.id === 'symptoms' ? SYMPTOM_IDS : [kind],
      )
    : (await core.records.list(DAY_TAGS)).at(0)?.date;
  return earlierOf(firstDate ?? core.today(), core.today());
}

async function loadGoalFinding(core: Core, query: Query): Promise<Finding> {
  const {id} = query.subject;
  const metric =
    getTraits(query.subject).recordUnit === 'workout' ? 'exercise' : id;
  const goals = (await loadGoals(core)).filter(
    goal => id === 'goals' || goal.metric === metric,
  );
  return evaluateGoals(query, await loadCardsFor(core, goals));
}

async function loadCycleFinding(
  core: Core,
  range: DateRange,
): Promise<Finding> {
  const {
    cycles: allCycles,
    cycleDay,
    prediction,
    readState,
  } = await loadCycle(core);
  const cycles = allCycles.filter(({start}) => includesDate(range, start));
  const last = cycles.at(-1);
  if (!last || readState.fault) {
    return {
      kind: 'missing',
      reason: readState.fault ? 'unreadable' : 'empty',
      range,
    };
  }
  const {medianLengthDays, medianPeriodDays} =
    computeCycleStatistics(cycles) ?? {};
  const isCurrent = range.to === core.today();
  return {
    kind: 'cycle',
    range,
    periodCount: cycles.length,
    lastStart: last.start,
    lastPeriodDays: last.periodDays,
    lastLengthDays: cycles.findLast(({lengthDays}) => lengthDays)?.lengthDays,
    medianLengthDays,
    medianPeriodDays,
    cycleDay: isCurrent ? cycleDay : undefined,
    next:
      isCurrent && prediction.status === 'estimated'
        ? {date: prediction.date, window: prediction.window}
        : undefined,
  };
}

function getReadRange({ranges, statistic, subject}: Query): DateRange {
  const range = {
    from: ranges.map(({from}) => from).reduce(earlierOf),
    to: ranges.map(({to}) => to).reduce(laterOf),
  };
  const warmUpDays = subject.id === 'weight' ? TREND_WARM_UP_DAYS : 0;
  return statistic === 'trend'
    ? {...range, from: addDays(getPreviousRange(range).from, -warmUpDays)}
    : range;
}

async function isAccessMissing(core: Core, subject: Subject): Promise<boolean> {
  const {kind} = getTraits(subject);
  const state = kind && (await core.health.stateOf(kind));
  return state?.access === 'denied' || state?.access === 'notAsked';
}

async function loadObservedResult(
  core: Core,
  query: Query,
  firstDate: LocalDate,
): Promise<QueryResult> {
  const {from, to} = getReadRange(query);
  const range = {
    from: earlierOf(laterOf(from, addDays(firstDate, -1)), to),
    to,
  };
  const condition = query.filters.find(filter => filter.kind === 'condition');
  const [read, conditionRead] = await Promise.all([
    loadObservations(core, query.subject, range),
    condition &&
      loadObservations(core, condition.subject, {
        from: addDays(range.from, -condition.dayOffset),
        to,
      }),
  ]);
  const finding = evaluateQuery(query, {
    observations: read.observations.filter(
      ({date}) =>
        !conditionRead?.unreadable.has(
          addDays(date, -(condition?.dayOffset ?? 0)),
        ),
    ),
    conditionObservations: conditionRead?.observations ?? [],
    firstDate,
    today: core.today(),
    calendar: core.calendar,
  });
  const unreadableDayCount = [...read.unreadable].filter(date =>
    query.ranges.some(each => includesDate(each, date)),
  ).length;
  if (
    read.observations.length === 0 &&
    (unreadableDayCount > 0 || (await isAccessMissing(core, query.subject)))
  ) {
    return {
      query,
      finding: {kind: 'missing', reason: 'unreadable', range: query.ranges[0]},
    };
  }
  return {query, finding, unreadableDayCount: unreadableDayCount || undefined};
}

/** Computes the aggregates of one query on the phone. The result keeps the query as it was asked, for follow-ups. */
export async function loadResult(
  core: Core,
  query: Query,
): Promise<QueryResult> {
  const {subject, statistic} = query;
  if (statistic === 'goal' || subject.id === 'goals') {
    return {query, finding: await loadGoalFinding(core, query)};
  }
  const firstDate = await loadFirstDate(core, subject);
  const ranges = query.ranges.map(({from, to}) => ({
    from: from === ALL_TIME_START ? earlierOf(firstDate, to) : from,
    to,
  }));
  if (subject.id === 'cycle') {
    return {query, finding: await loadCycleFinding(core, ranges[0])};
  }
  if (statistic === 'latest' && dayCount(ranges[0]) > RECENT_DAY_COUNT) {
    const recent = await loadObservedResult(
      core,
      {...query, ranges: [daysEnding(ranges[0].to, RECENT_DAY_COUNT)]},
      firstDate,
    );
    if (recent.finding.kind === 'record') {
      return {...recent, query};
    }
  }
  const result = {
    ...(await loadObservedResult(core, {...query, ranges}, firstDate)),
    query,
  };
  if (subject.id === 'sleep' && result.finding.kind === 'missing') {
    // As in the Sleep report, a phone that records only time in bed shows that, under its own name.
    const inBed = await loadResult(core, {
      ...query,
      subject: {id: 'timeInBed'},
    });
    return inBed.finding.kind === 'missing' ? result : inBed;
  }
  return result;
}
