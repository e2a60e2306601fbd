import {weekdayOn, wrap, type Life} from '../life';
import {isIll, lapses} from '../routine';
import type {Habit, Variant} from './weeks';

export function variantOn(
  life: Life,
  day: number,
  {weeks = ['usual']}: Habit,
): Variant {
  return weeks[wrap(Math.floor((life.anchorDay - 1 - day) / 7), weeks.length)];
}

/** A casual week's outing moves off the anchor's weekday, when it might still lie ahead. */
function fallsOn(life: Life, day: number, habit: Habit): boolean {
  const moves =
    life.traits.upsets === 'trips' &&
    habit.outing &&
    habit.weekdays.includes(weekdayOn(life.anchorDay));
  return habit.weekdays.includes(weekdayOn(moves ? day + 1 : day));
}

export function habitsOn(life: Life, day: number): Habit[] {
  return life.traits.week.filter(
    habit =>
      fallsOn(life, day, habit) &&
      life.anchorDay - day > (habit.endedDaysAgo ?? -Infinity) &&
      variantOn(life, day, habit) !== 'skipped' &&
      !isIll(life, day),
  );
}

export function wearsWatch(life: Life, day: number): boolean {
  return (
    life.traits.kit.includes('watch') &&
    (!lapses(life, 'watch', day, 0.06) || habitsOn(life, day).length > 0)
  );
}
