import {byStart} from '../../src/lib/calendar/spans';
import {METRICS} from '../../src/models/catalogue';
import {intakeMetrics} from '../../src/models/catalogue/intake';
import type {Instant, TimeSpan} from '../../src/models/time';
import type {
  Bucket,
  BucketRun,
  SampleRow,
} from '../../src/services/healthStore';
import {
  mergedTotals,
  plainTotals,
  shortRuns,
  spanOfRun,
  spreads,
} from './buckets';
import {storeError} from './conditions';
import {EVER} from './contents';
import {workoutTypeName, type KnownType} from './knownTypes';
import {ownRows} from './ownEntries';
import {createPager} from './pages';
import {PAGE_SIZES, type Answers, type StoreParts} from './parts';
import {sampleRows} from './rows';

export function sampleReads({
  conditions,
  access,
  contents,
  state,
}: StoreParts): Answers<'aggregate' | 'readSamples' | 'readFirstSamples'> {
  const pager = createPager<SampleRow>();

  function* rowsIn(type: KnownType, span: TimeSpan): Generator<SampleRow> {
    for (const batch of contents.batches(type, span)) {
      yield* sampleRows(batch, type, conditions.platform);
    }
    yield* ownRows(state.entries, type.name, span);
  }

  function rowsOfRun(type: KnownType, run: BucketRun): SampleRow[] {
    const samples = contents.samples(type, spanOfRun(run));
    const rows =
      (type.scale ?? 1) === 1
        ? samples
        : sampleRows(samples, type, conditions.platform);
    const own = ownRows(state.entries, type.name, spanOfRun(run));
    return own.length > 0 ? own.concat(rows).sort(byStart) : rows;
  }

  function firstStart(type: KnownType): Instant {
    if (type.name === workoutTypeName(conditions.platform)) {
      return contents.firstWorkout()?.start ?? Infinity;
    }
    const [first] = rowsIn(type, EVER) as Iterable<SampleRow | undefined>;
    return ownRows(state.entries, type.name, EVER).reduce(
      (earliest, row) => Math.min(earliest, row.start),
      first?.start ?? Infinity,
    );
  }

  return {
    aggregate(name, _unit, statistic, runs): Bucket[] {
      const type = access.open(name);
      const [metric] = type.metrics;
      if (!type.aggregates || METRICS[metric].summary !== statistic) {
        throw storeError('failed', `${name} has no ${statistic}.`);
      }
      const totals = metric in intakeMetrics ? plainTotals : mergedTotals;
      const sumUp = statistic === 'total' ? totals : spreads;
      return runs
        .flatMap(shortRuns)
        .flatMap(run => sumUp(rowsOfRun(type, run), run));
    },
    readSamples(name, _unit, start, end, page) {
      const type = access.open(name);
      return pager(page, PAGE_SIZES[conditions.platform], () =>
        rowsIn(type, {start, end}),
      );
    },
    readFirstSamples: names =>
      names
        .filter(name => access.mayQuery(name))
        .map(type => ({type, start: firstStart(access.open(type))}))
        .filter(({start}) => start < Infinity),
  };
}
