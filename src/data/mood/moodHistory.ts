import {byStart} from '../../lib/calendar/spans';
import {groupBy} from '../../lib/collections';
import {metricName} from '../../lib/health/names';
import {averageIn, type Average} from '../../lib/health/series';
import {ASSESSMENT_IDS, type Assessment} from '../../lib/mood/assessments';
import {decodeMood} from '../../lib/mood/mood';
import {createMoodChart} from '../../lib/mood/moodChart';
import {getPeriodRange} from '../../lib/reports/periods';
import type {ChartModel} from '../../models/chart';
import type {ReadState} from '../../models/days';
import type {MoodAssociation, MoodLabel} from '../../models/mood';
import type {PeriodId} from '../../models/report';
import type {Sample} from '../../models/sample';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';

const MAX_FREQUENCY_COUNT = 3;

export interface Frequency<Id> {
  id: Id;
  count: number;
}

export interface MoodHistory {
  range: DateRange;
  readState: ReadState;
  /** Of the daily mean valences. */
  average?: Average;
  chart: ChartModel;
  /** Newest first. */
  checkIns: Sample[];
  frequentLabels: Frequency<MoodLabel>[];
  frequentAssociations: Frequency<MoodAssociation>[];
}

export interface Assessments {
  readState: ReadState;
  /** Newest first. */
  results: Assessment[];
}

function listMostFrequent<Id>(ids: readonly Id[]): Frequency<Id>[] {
  return [...groupBy(ids, id => id)]
    .map(([id, group]) => ({id, count: group.length}))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_FREQUENCY_COUNT);
}

export async function loadMoodHistory(
  core: Core,
  period: PeriodId,
): Promise<MoodHistory> {
  const range = getPeriodRange(
    period,
    core.today(),
    await core.health.firstDate(['mood']),
  );
  const [series, {samples}] = await Promise.all([
    core.health.days('mood', range),
    core.health.samples('mood', core.calendar.spanOf(range)),
  ]);
  const checkIns = [...samples].reverse();
  const decoded = checkIns.map(decodeMood);
  return {
    range,
    readState: series,
    average: averageIn(series, range),
    chart: createMoodChart(
      series.days,
      {name: metricName('mood'), range},
      core.format,
    ),
    checkIns,
    frequentLabels: listMostFrequent(decoded.flatMap(({labels}) => labels)),
    frequentAssociations: listMostFrequent(
      decoded.flatMap(({associations}) => associations),
    ),
  };
}

export async function loadAssessments(core: Core): Promise<Assessments> {
  const span = {start: 0, end: core.now() + 1};
  const reads = await Promise.all(
    ASSESSMENT_IDS.map(id => core.health.samples(id, span)),
  );
  const results = ASSESSMENT_IDS.flatMap((metric, index) =>
    reads[index].samples.map(sample => ({...sample, metric})),
  );
  return {
    readState: reads.find(({fault}) => fault) ?? reads[0],
    results: results.sort(byStart).reverse(),
  };
}
