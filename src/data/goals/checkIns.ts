import {earlierOf} from '../../lib/calendar/dates';
import {groupBy} from '../../lib/collections';
import {getBreakDates} from '../../lib/goals/breaks';
import {buildCheckIn, getLastWeek, type CheckIn} from '../../lib/goals/checkIn';
import type {GoalCard} from '../../lib/goals/goalCard';
import type {Offer} from '../../lib/goals/offers';
import {getStartDate} from '../../lib/goals/targets';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import type {TaskOptions} from '../tasks';
import {BREAKS} from './breaks';
import {loadCardsFor, loadGoalCards} from './goalCards';
import {loadAllGoals} from './goals';
import {loadOffers, OFFER_ANSWERS} from './offers';

export interface CurrentCheckIn extends CheckIn {
  hasBreak: boolean;
  offers: Offer[];
}

async function buildCheckIns(
  core: Core,
  weeks: readonly DateRange[],
  cards: readonly GoalCard[],
): Promise<CheckIn[]> {
  const answersByWeek = groupBy(
    await core.records.list(OFFER_ANSWERS),
    ({answeredOn}) => getLastWeek(answeredOn, core.calendar).from,
  );
  return weeks.map(week =>
    buildCheckIn(week, cards, answersByWeek.get(week.from) ?? [], core.format),
  );
}

/** Last week's check-in, with every offer that is still open. */
export async function loadCurrentCheckIn(core: Core): Promise<CurrentCheckIn> {
  const week = getLastWeek(core.today(), core.calendar);
  const cards = await loadGoalCards(core);
  const [[checkIn], offers, breaks] = await Promise.all([
    buildCheckIns(core, [week], cards),
    loadOffers(core, cards),
    core.records.list(BREAKS),
  ]);
  return {...checkIn, offers, hasBreak: getBreakDates(breaks, week).size > 0};
}

/** The check-in of every complete week that had a goal, newest first. */
export async function loadPastCheckIns(
  core: Core,
  options?: TaskOptions,
): Promise<CheckIn[]> {
  const goals = await loadAllGoals(core);
  const from = goals.map(getStartDate).reduce(earlierOf, core.today());
  const {to} = getLastWeek(core.today(), core.calendar);
  const weeks = core.calendar.periodsIn({from, to}, 'week').reverse();
  const cards = await loadCardsFor(core, goals, options);
  const checkIns = await buildCheckIns(core, weeks, cards);
  return checkIns.filter(({lines}) => lines.length > 0);
}
