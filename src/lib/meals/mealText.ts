import {textOf} from '../../i18n';
import type {FoodGroup, MealItem} from '../../models/meal';
import type {Formatter} from '../format/formatter';
import {roundTo} from '../stats';

const t = textOf('meals');
const MAX_NAMED_ITEMS = 3;

export function getGroupName(group: FoodGroup): string {
  return t(`group.${group}`);
}

/** `1 serving`, `2.5 servings`. */
export function formatServings(servings: number, format: Formatter): string {
  return t('servings', {
    count: roundTo(servings, 0.1),
    amount: format.trimmed(servings, 1),
  });
}

/** `Eggs, toast and milk`. */
export function createMealName(
  items: readonly MealItem[],
  format: Formatter,
): string {
  const names = items.map(({name}, index) =>
    index > 0 && name.slice(1) === name.slice(1).toLowerCase()
      ? name.toLowerCase()
      : name,
  );
  return names.length <= MAX_NAMED_ITEMS
    ? format.list(names)
    : t('moreItems', {
        names: names.slice(0, 2).join(', '),
        count: names.length - 2,
      });
}
