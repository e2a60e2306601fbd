import {
  createAnswerChart,
  getChartRange,
} from '../../lib/assistant/answerChart';
import {getTraits} from '../../lib/assistant/subjects';
import {createFormatter} from '../../lib/format/formatter';
import {getPeriodRange} from '../../lib/reports/periods';
import type {QuestionPayload} from '../../models/assistant';
import type {ChartModel} from '../../models/chart';
import type {QueryResult} from '../../models/finding';
import {
  PERIOD_IDS,
  REPORT_IDS,
  type PeriodId,
  type ReportId,
} from '../../models/report';
import type {Core} from '../core';
import {isPremium} from '../premium/premium';
import {REPORT_DEFINITIONS} from '../reports/definitions';
import {loadObservations} from './observations';

/** The screen with the detail behind an answer. */
export type AnswerLink =
  | {screen: 'Report'; id: ReportId; period: PeriodId}
  | {screen: 'Goals' | 'Hearing' | 'Cycle'};

/** Drawn from the phone's own data, in the units of the answer. No day of it is sent or stored. */
export async function loadAnswerChart(
  core: Core,
  {query, finding}: QueryResult,
  {units}: QuestionPayload,
): Promise<ChartModel | undefined> {
  const range = getChartRange(query, finding);
  if (!range) {
    return undefined;
  }
  const {observations} = await loadObservations(core, query.subject, range);
  const format = createFormatter(core.format.locale, units, core.calendar);
  return observations.length > 0
    ? createAnswerChart(query, range, observations, {
        format,
        today: core.today(),
      })
    : undefined;
}

/** A report opens on the shortest period that includes the answer's first day and that the user may see. */
export async function loadAnswerLink(
  core: Core,
  {query, finding}: QueryResult,
): Promise<AnswerLink | undefined> {
  const {kind} = getTraits(query.subject);
  if (query.statistic === 'goal') {
    return {screen: 'Goals'};
  }
  if (query.subject.id === 'cycle') {
    return {screen: 'Cycle'};
  }
  if (kind === 'headphoneSound' || kind === 'surroundingSound') {
    return {screen: 'Hearing'};
  }
  const id =
    kind &&
    REPORT_IDS.find(each => REPORT_DEFINITIONS[each].kinds.includes(kind));
  const today = core.today();
  const from = (await isPremium(core))
    ? (getChartRange(query, finding)?.from ?? today)
    : today;
  return (
    id && {
      screen: 'Report',
      id,
      period:
        PERIOD_IDS.find(period => getPeriodRange(period, today).from <= from) ??
        'all',
    }
  );
}
