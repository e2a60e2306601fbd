import {DAY_MS, type Instant, type TimeSpan} from '../../models/time';
import type {TypeChanges} from '../../services/healthStore';
import {joinSpans, touchesSpan} from '../calendar/spans';

const MOST_MARKS = 48;
const ALL_TIME: TimeSpan = {start: -8.64e15, end: 8.64e15};

/** What was cached for this span before `revision` is out of date. */
interface Mark extends TimeSpan {
  revision: number;
}

/**
 * Where one store type has changed. Cached days compare their revision with it
 * when they are next shown, so a change costs nothing until then.
 */
export interface ChangeLog {
  /** Differs when a log is lost and started again, which outdates all. */
  id: string;
  token: string;
  revision: number;
  marks: Mark[];
  /** Absent while the type has no readable sample. */
  firstStart?: Instant;
  checkedAt: Instant;
}

export function startLog(id: string): ChangeLog {
  return {id, token: '', revision: 0, marks: [], checkedAt: 0};
}

/** The log stays small by joining its two oldest marks, which errs towards rereading. */
export function withTouched(
  log: ChangeLog,
  spans: readonly TimeSpan[],
): ChangeLog {
  if (spans.length === 0) {
    return log;
  }
  const revision = log.revision + 1;
  const added = joinSpans(spans, DAY_MS).map(span => ({...span, revision}));
  const marks = [
    ...log.marks.filter(
      old =>
        !added.some(({start, end}) => start <= old.start && end >= old.end),
    ),
    ...added,
  ];
  while (marks.length > MOST_MARKS) {
    const [a, b] = marks;
    marks.splice(0, 2, {
      start: Math.min(a.start, b.start),
      end: Math.max(a.end, b.end),
      revision: b.revision,
    });
  }
  return {...log, revision, marks};
}

interface Check {
  changes: TypeChanges;
  firstStart: Instant | undefined;
  /** Samples that the app itself deleted, whose days are marked already. */
  ownDeletions: ReadonlySet<string>;
  now: Instant;
}

export function withChanges(
  log: ChangeLog,
  {changes, firstStart, ownDeletions, now}: Check,
): ChangeLog {
  const {touched, deletedIds, expired, token} = changes;
  // On iOS a first sample that moves unannounced is the only sign that access changed.
  const firstExplained =
    firstStart === log.firstStart ||
    deletedIds.length > 0 ||
    (firstStart !== undefined &&
      touched.some(({start}) => start <= firstStart));
  const anywhere =
    expired || !firstExplained || deletedIds.some(id => !ownDeletions.has(id));
  return {
    ...withTouched(log, anywhere ? [ALL_TIME] : touched),
    token,
    firstStart,
    checkedAt: now,
  };
}

/** The parts of a span that changed after `revision`. */
export function touchedSince(
  log: ChangeLog,
  revision: number,
  span: TimeSpan,
): TimeSpan[] {
  return log.marks
    .filter(mark => mark.revision > revision && touchesSpan(mark, span))
    .map(({start, end}) => ({
      start: Math.max(start, span.start),
      end: Math.min(end, span.end - 1),
    }));
}
