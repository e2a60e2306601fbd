import {textOf} from '../../i18n';
import {mapValues} from '../../lib/collections';
import type {Indicator} from '../../lib/focus/indicator';
import {summariseByMean} from '../../lib/focus/summaries';
import {
  buildFoodGoalCard,
  type FoodGoalCard,
} from '../../lib/meals/foodGoalCard';
import {applyChoice, evaluateFoodGoal} from '../../lib/meals/foodGoals';
import {GOAL_GROUPS, type FoodGoalChoice} from '../../models/foodGoal';
import type {Core} from '../core';
import {BREAKS} from '../goals/breaks';
import {FOOD_GOALS} from './collections';
import {loadServingDays} from './meals';

export function saveFoodGoal(
  core: Core,
  choice: FoodGoalChoice,
): Promise<void> {
  return core.records.update(
    FOOD_GOALS,
    stored => applyChoice(stored, choice, core.today()),
    choice.group,
  );
}

export async function loadFoodGoalCards(core: Core): Promise<FoodGoalCard[]> {
  const goals = await core.records.list(FOOD_GOALS);
  if (goals.length === 0) {
    return [];
  }
  const [servingDays, breaks] = await Promise.all([
    loadServingDays(core),
    core.records.list(BREAKS),
  ]);
  const context = {
    today: core.today(),
    weekStart: core.calendar.weekStart,
    breaks,
  };
  return goals
    .sort((a, b) => GOAL_GROUPS.indexOf(a.group) - GOAL_GROUPS.indexOf(b.group))
    .map(goal =>
      buildFoodGoalCard(
        goal,
        evaluateFoodGoal(goal, servingDays, context),
        core.format,
      ),
    );
}

/** Vegetable servings on each completed day with a meal. */
export async function loadVegetableServings(core: Core): Promise<Indicator> {
  const t = textOf('meals');
  const today = core.today();
  const readings = mapValues(await loadServingDays(core), (day, date) =>
    date < today ? {value: day.vegetables ?? 0} : undefined,
  );
  return {
    name: t('signal.name'),
    color: 'nutrition',
    measure: 'index',
    formatFigure: value => ({
      value: core.format.trimmed(value, 1),
      unit: t('signal.unit'),
    }),
    ...summariseByMean(readings),
  };
}
