import {addDays} from '../../lib/calendar/dates';
import {dayCount} from '../../lib/calendar/ranges';
import {mapValues} from '../../lib/collections';
import type {DayReducer} from '../../lib/health/dayReducer';
import {USUAL_DAYS} from '../../lib/health/series';
import {
  createMetricFigure,
  type DailyFigure,
} from '../../lib/reports/dailyFigure';
import {describeRead} from '../../lib/reports/kindStates';
import type {ReportScope} from '../../lib/reports/scope';
import {sum} from '../../lib/stats';
import {tagLabel} from '../../lib/tags/tags';
import type {DataKind, MetricId} from '../../models/catalogue';
import type {DaySeries} from '../../models/days';
import type {KindState} from '../../models/report';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {BREAKS} from '../goals/breaks';
import {loadAllGoals} from '../goals/goals';
import {tagsByDay} from '../tags/dayTags';
import {loadOnce, type TaskOptions} from '../tasks';

/** The reads behind the sections of one range. */
export interface ReportReader {
  core: Core;
  scope: ReportScope;
  signal?: AbortSignal;
  /** The scope's range, with the previous period and the usual range's days before it. */
  historyRange: DateRange;
  /** As `runRead`, and notes the outcome under `kind`. */
  readDays<T>(
    kind: DataKind,
    read: (task: TaskOptions) => Promise<DaySeries<T>>,
  ): Promise<DaySeries<T>>;
  readFigure(metric: MetricId, range?: DateRange): Promise<DailyFigure>;
  readFigures(metrics: readonly MetricId[]): Promise<DailyFigure[]>;
  reduceDays<T>(
    reducer: DayReducer<T>,
    range?: DateRange,
  ): Promise<DaySeries<T>>;
  /** Runs `read` as a part of the load's progress. */
  runRead<Value>(read: (task: TaskOptions) => Promise<Value>): Promise<Value>;
  /** Runs `load` once, however many sections ask for it. */
  loadShared<Value>(
    load: (reader: ReportReader) => Promise<Value>,
  ): Promise<Value>;
  getState(kind: DataKind): KindState | undefined;
}

async function loadScope(core: Core, range: DateRange): Promise<ReportScope> {
  const [tags, breaks, goals] = await Promise.all([
    tagsByDay(core, range),
    core.records.list(BREAKS),
    loadAllGoals(core),
  ]);
  return {
    range,
    today: core.today(),
    now: core.now(),
    format: core.format,
    tags: mapValues(tags, dayTags => dayTags.map(tagLabel).join(', ')),
    breaks: breaks.map(({start, end}) => ({from: start, to: end})),
    goals,
  };
}

/** Unlike `splitTask`, the number of parts is not known in advance. Progress never moves back. */
function createSubtaskFactory({
  signal,
  onProgress,
}: TaskOptions): () => TaskOptions {
  const shares: number[] = [];
  let reportedShare = 0;
  return () => {
    const index = shares.push(0) - 1;
    return {
      signal,
      onProgress(share) {
        shares[index] = share;
        reportedShare = Math.max(reportedShare, sum(shares) / shares.length);
        onProgress?.(reportedShare);
      },
    };
  };
}

export async function createReportReader(
  core: Core,
  range: DateRange,
  task: TaskOptions = {},
): Promise<ReportReader> {
  const states = new Map<DataKind, KindState>();
  const sharedLoads = new Map<unknown, Promise<unknown>>();
  const figureLoads = new Map<string, Promise<DailyFigure>>();
  const createSubtask = createSubtaskFactory(task);
  const historyRange = {
    from: addDays(range.from, -Math.max(USUAL_DAYS, dayCount(range))),
    to: range.to,
  };
  const reader: ReportReader = {
    core,
    scope: await loadScope(core, range),
    signal: task.signal,
    historyRange,
    async runRead(read) {
      const subtask = createSubtask();
      const value = await read(subtask);
      subtask.onProgress?.(1);
      return value;
    },
    async readDays(kind, read) {
      const series = await reader.runRead(read);
      states.set(kind, describeRead(kind, series, range));
      return series;
    },
    readFigure: (metric, days = historyRange) =>
      loadOnce(figureLoads, `${metric}/${days.from}/${days.to}`, async () =>
        createMetricFigure(
          metric,
          await reader.readDays(metric, subtask =>
            core.health.days(metric, days, subtask),
          ),
        ),
      ),
    readFigures: metrics =>
      Promise.all(metrics.map(metric => reader.readFigure(metric))),
    reduceDays: (reducer, days = historyRange) =>
      reader.readDays(reducer.metric, subtask =>
        core.health.reduce(reducer, days, subtask),
      ),
    loadShared: <Value>(load: (shared: ReportReader) => Promise<Value>) =>
      loadOnce(sharedLoads, load, () => load(reader)) as Promise<Value>,
    getState: kind => states.get(kind),
  };
  return reader;
}
