import {addDays, earlierOf} from '../../lib/calendar/dates';
import {sortGoals} from '../../lib/focus/focusGoals';
import {buildGoalCard, type GoalCard} from '../../lib/goals/goalCard';
import {buildHistoryChart, getChartRange} from '../../lib/goals/historyChart';
import {getStartDate} from '../../lib/goals/targets';
import type {ChartModel} from '../../models/chart';
import type {Goal} from '../../models/goal';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadFocus} from '../focus/focusPlan';
import {splitTask, type TaskOptions} from '../tasks';
import {BREAKS} from './breaks';
import {loadGoal, loadGoals} from './goals';
import {loadGoalSeries} from './goalSeries';

/** A new goal reads this far back too, to tell whether its metric has a source. */
const MIN_LOOKBACK_DAYS = 28;

export interface GoalDetail {
  card: GoalCard;
  chart: ChartModel;
}

async function loadGoalCard(
  core: Core,
  goal: Goal,
  readFrom: LocalDate,
  options?: TaskOptions,
): Promise<GoalCard> {
  const today = core.today();
  const range = {from: earlierOf(getStartDate(goal), readFrom), to: today};
  const [series, breaks] = await Promise.all([
    loadGoalSeries(core, goal.metric, range, options),
    core.records.list(BREAKS),
  ]);
  const {weekStart, shortDates} = core.calendar;
  const context = {today, breaks, weekStart, shortDates};
  return buildGoalCard(goal, series, context, core.format);
}

/** A card for each of `goals`, in the focus's order. */
export async function loadCardsFor(
  core: Core,
  goals: readonly Goal[],
  options: TaskOptions = {},
): Promise<GoalCard[]> {
  const sorted = sortGoals(goals, await loadFocus(core));
  const tasks = splitTask(options, sorted.length);
  const readFrom = addDays(core.today(), -MIN_LOOKBACK_DAYS);
  return Promise.all(
    sorted.map((goal, index) =>
      loadGoalCard(core, goal, readFrom, tasks[index]),
    ),
  );
}

/** The progress and streak of each goal that is not retired, in the focus's order. */
export async function loadGoalCards(
  core: Core,
  options?: TaskOptions,
): Promise<GoalCard[]> {
  return loadCardsFor(core, await loadGoals(core), options);
}

export async function loadGoalDetail(
  core: Core,
  id: string,
  options?: TaskOptions,
): Promise<GoalDetail | undefined> {
  const goal = await loadGoal(core, id);
  if (!goal) {
    return undefined;
  }
  const range = getChartRange(goal, core.today(), core.calendar);
  const card = await loadGoalCard(core, goal, range.from, options);
  return {card, chart: buildHistoryChart(card, range, core.format)};
}
