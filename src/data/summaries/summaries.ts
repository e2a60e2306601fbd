import {getNapMinutes} from '../../lib/assistant/evaluation/derivedValues';
import {isFaithfulRewording} from '../../lib/assistant/verifyWording';
import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {USUAL_DAYS} from '../../lib/health/series';
import {getPeriodRange} from '../../lib/reports/periods';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import {
  composeDailySummary,
  composeWeeklySummary,
  SUMMARY_METRICS,
  type SummaryInput,
  type SummaryPeriod,
} from '../../lib/summaries/summaryText';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {loadGoalCards} from '../goals/goalCards';
import type {TaskOptions} from '../tasks';

const REWORDING_INSTRUCTIONS = [
  'Rewrite this wellness summary as a warm, calm paragraph in British English, addressed to the reader.',
  'Keep every figure with its unit, and every comparison word, exactly as written and in the same order.',
  'Add no figure, advice, cause or medical term. Reply with the paragraph only.',
].join(' ');

export interface Summary {
  range: DateRange;
  /** `undefined` if there is nothing to sum up. */
  text?: string;
}

/** Both summaries in the app's own sentences. They need no network, account or credit. */
export async function loadSummaries(
  core: Core,
  {signal}: TaskOptions = {},
): Promise<Record<SummaryPeriod, Summary>> {
  const {health, format} = core;
  const today = core.today();
  const week = getPeriodRange('7d', today);
  const history = daysEnding(today, USUAL_DAYS + 1);
  const [seriesEntries, {workouts}, goalCards, sleep] = await Promise.all([
    Promise.all(
      SUMMARY_METRICS.map(async metric => [
        metric,
        await health.days(metric, history, {signal}),
      ]),
    ),
    health.workouts(week, {signal}),
    loadGoalCards(core, {signal}),
    health.reduce(SLEEP_DAYS, oneDay(today), {signal}),
  ]);
  const sleepDay = sleep.days.get(today);
  const input: SummaryInput = {
    today,
    format,
    workouts,
    napMin: sleepDay ? getNapMinutes(sleepDay) : 0,
    series: Object.fromEntries(seriesEntries) as SummaryInput['series'],
    metGoals: goalCards
      .filter(
        ({goal, current}) => goal.period === 'day' && current.status === 'met',
      )
      .map(({goal}) => goal.metric),
  };
  return {
    day: {range: oneDay(today), text: composeDailySummary(input)},
    week: {range: week, text: composeWeeklySummary(input)},
  };
}

/** The system model's wording of `text`. `null` if there is no model, it fails, or it changes a figure. */
export async function rewordSummary(
  {services}: Core,
  text: string,
): Promise<string | null> {
  const reply = await services.systemModel
    ?.generateText(REWORDING_INSTRUCTIONS, text)
    .catch(() => null);
  return reply && isFaithfulRewording(reply, text) ? reply.trim() : null;
}
