import {textOf} from '../../i18n';
import type {DayMap} from '../../models/days';
import {FOOD_GROUP_COLORS, FOOD_GROUPS, type Servings} from '../../models/meal';
import {sharedDays} from '../calendar/ranges';
import {countMet, isCounted} from '../goals/periods';
import {
  pluckDays,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../reports/scope';
import {addAmounts} from './amounts';
import {describeFoodTarget, type FoodGoalCard} from './foodGoalCard';
import {getCurrentChoice} from './foodGoals';
import {formatServings, getGroupName} from './mealText';

const t = textOf('meals');

/** Mean servings a day over the days with a meal. Today counts only if it is the only one. */
export function createFoodGroupSection(
  servingDays: DayMap<Servings>,
  {range, today, format}: ReportScope,
): SectionResult | undefined {
  const days = selectDays(servingDays, range);
  const completeDays = [...days]
    .filter(([date]) => date < today)
    .map(([, day]) => day);
  const basis = completeDays.length > 0 ? completeDays : [...days.values()];
  const totals = addAmounts(basis);
  const recorded = addAmounts([...days.values()]);
  const means = FOOD_GROUPS.filter(
    group => group !== 'other' && recorded[group],
  ).map(group => ({
    group,
    servings: (totals[group] ?? 0) / basis.length,
  }));
  if (means.length === 0) {
    return undefined;
  }
  const largest = Math.max(1, ...means.map(({servings}) => servings));
  const rows = means.map(({group, servings}) => ({
    label: getGroupName(group),
    color: FOOD_GROUP_COLORS[group],
    share: servings / largest,
    text: formatServings(servings, format),
  }));
  return {
    id: 'foodGroups',
    title: t('summary.groups'),
    aside:
      completeDays.length > 0
        ? t('report.aside', {count: completeDays.length})
        : t('report.asideToday'),
    blocks: [
      {kind: 'breakdown', rows},
      {kind: 'note', text: t('report.note')},
    ],
    series: means.map(({group}) => ({
      id: `${group}Servings`,
      name: t('report.series', {group: getGroupName(group)}),
      measure: 'index',
      isTotal: true,
      days: pluckDays(days, day => day[group] ?? 0),
    })),
  };
}

export function createFoodGoalSection(
  cards: readonly FoodGoalCard[],
  {range, format}: ReportScope,
): SectionResult | undefined {
  const rows = cards.flatMap(({goal, name, periods}) => {
    const inRange = periods.filter(period => sharedDays(period.range, range));
    const countedCount = inRange.filter(isCounted).length;
    const result =
      countedCount === 0
        ? t('report.running')
        : t('report.metCount', {
            met: countMet(inRange),
            total: t(`goals.count.${goal.period}`, {count: countedCount}),
          });
    return inRange.some(({value}) => value !== undefined)
      ? [[name, describeFoodTarget(getCurrentChoice(goal), format), result]]
      : [];
  });
  const columns = [t('report.goal'), t('report.target'), t('report.met')];
  return rows.length === 0
    ? undefined
    : {
        id: 'foodGoals',
        title: t('goals.title'),
        blocks: [{kind: 'table', columns, rows}],
      };
}
