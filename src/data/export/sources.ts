import {oneDay} from '../../lib/calendar/ranges';
import {compareText, groupBy, unique} from '../../lib/collections';
import {
  METRIC_IDS,
  METRICS,
  type DataKind,
  type MetricId,
} from '../../models/catalogue';
import {SLEEP_STATE} from '../../models/categories';
import type {Report} from '../../models/report';
import type {DataSource, SourceList} from '../../models/reportExport';
import type {Sample, SourceKind} from '../../models/sample';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {breathe, type TaskOptions} from '../tasks';

const ORIGINS: Record<SourceKind, DataSource['origin']> = {
  user: 'typed',
  watch: 'measured',
  phone: 'measured',
  app: 'app',
};
const ORIGIN_ORDER: DataSource['origin'][] = ['measured', 'typed', 'app'];

/** The bridge has no query for sources. A metric past both limits is checked on three days only. */
const MAX_SAMPLE_COUNT = 2000;
const MAX_DENSE_DAY_COUNT = 7;

/** `sleep` and `timeInBed` read the same samples, and each counts only some states. */
function isCounted({value}: Sample, metric: MetricId): boolean {
  const {summary} = METRICS[metric];
  return value === SLEEP_STATE.inBed
    ? summary !== 'asleep'
    : summary !== 'inBed';
}

function listSampleSources(
  samples: readonly Sample[],
  metric: MetricId,
): DataSource[] {
  const groups = groupBy(
    samples.filter(sample => isCounted(sample, metric)),
    ({source, sourceKind}) => sourceKind + source,
  );
  return Array.from(groups.values(), ([{source, sourceKind}]) => ({
    name: source,
    origin: ORIGINS[sourceKind],
    kinds: [metric],
  }));
}

async function loadMetricSources(
  core: Core,
  metric: MetricId,
  range: DateRange,
  signal?: AbortSignal,
): Promise<SourceList> {
  const readSamples = async (dates: DateRange): Promise<Sample[]> =>
    (await core.health.samples(metric, core.calendar.spanOf(dates))).samples;
  const dates = [
    ...(await core.health.days(metric, range, {signal})).days.keys(),
  ];
  if (dates.length === 0) {
    return {sources: [], areSourcesSampled: false};
  }
  const probeDates = unique([
    dates[0],
    dates[Math.floor(dates.length / 2)],
    dates[dates.length - 1],
  ]);
  const probes = await Promise.all(
    probeDates.map(date => readSamples(oneDay(date))),
  );
  const estimatedCount =
    Math.max(...probes.map(({length}) => length)) * dates.length;
  const hasOtherDates = dates.length > probeDates.length;
  const isDense =
    dates.length > MAX_DENSE_DAY_COUNT && estimatedCount > MAX_SAMPLE_COUNT;
  const samples =
    hasOtherDates && !isDense ? await readSamples(range) : probes.flat();
  return {
    sources: listSampleSources(samples, metric),
    areSourcesSampled: hasOtherDates && isDense,
  };
}

async function loadKindSources(
  core: Core,
  kind: DataKind,
  range: DateRange,
  signal?: AbortSignal,
): Promise<SourceList> {
  if (kind !== 'workouts') {
    return loadMetricSources(core, kind, range, signal);
  }
  const {workouts} = await core.health.workouts(range, {signal});
  const sources = workouts.map(({source, device}): DataSource => ({
    name: source,
    origin: device ? 'measured' : 'app',
    kinds: [kind],
  }));
  return {sources, areSourcesSampled: false};
}

/** Lists the devices and apps behind `report`, and whether their values were typed or measured. */
export async function loadSources(
  core: Core,
  {states, series, range}: Report,
  {signal}: TaskOptions = {},
): Promise<SourceList> {
  const lists: SourceList[] = [];
  const recordedKinds = unique([
    ...states.filter(({isEmpty}) => !isEmpty).map(({kind}) => kind),
    ...METRIC_IDS.filter(metric => series.some(({id}) => id === metric)),
  ]);
  for (const kind of recordedKinds) {
    await breathe(signal);
    lists.push(await loadKindSources(core, kind, range, signal));
  }
  const groups = groupBy(
    lists.flatMap(({sources}) => sources),
    ({name, origin}) => origin + name,
  );
  const sources = Array.from(groups.values(), group => ({
    ...group[0],
    kinds: unique(group.flatMap(({kinds}) => kinds)),
  })).sort(
    (a, b) =>
      ORIGIN_ORDER.indexOf(a.origin) - ORIGIN_ORDER.indexOf(b.origin) ||
      compareText(a.name, b.name),
  );
  return {
    sources,
    areSourcesSampled: lists.some(list => list.areSourcesSampled),
  };
}
