import {isDefined} from '../../lib/collections';
import {getLastWeek} from '../../lib/goals/checkIn';
import type {GoalCard} from '../../lib/goals/goalCard';
import {findOffers, type Offer} from '../../lib/goals/offers';
import {setTarget} from '../../lib/goals/targets';
import {offerAnswerSchema, type OfferAnswer} from '../../models/offer';
import type {Core} from '../core';
import {loadFocusPlan} from '../focus/focusPlan';
import type {Collection} from '../storage/collection';
import {deleting, saving} from '../storage/records';
import {loadFitContext, loadGoalFit} from './goalFit';
import {GOALS} from './goals';

export const OFFER_ANSWERS: Collection<OfferAnswer> = {
  name: 'offerAnswers',
  version: 1,
  schema: offerAnswerSchema,
  keyOf: ({offerId}) => offerId,
};

/** The unanswered offers for `cards`, at most one per goal. */
export async function loadOffers(
  core: Core,
  cards: readonly GoalCard[],
): Promise<Offer[]> {
  const {focus, effort} = await loadFocusPlan(core);
  const [fitContext, answers] = await Promise.all([
    loadFitContext(core, focus),
    core.records.list(OFFER_ANSWERS),
  ]);
  const {today, maternityStart} = fitContext;
  const lastWeek = getLastWeek(today, core.calendar);
  const context = {
    today,
    lastWeek,
    effort,
    maternityStart,
    format: core.format,
  };
  const answeredIds = new Set(answers.map(({offerId}) => offerId));
  const offers = await Promise.all(
    cards.map(async card => {
      const fit = await loadGoalFit(core, card.goal, fitContext);
      return findOffers(card, fit, context).find(
        ({id}) => !answeredIds.has(id),
      );
    }),
  );
  return offers.filter(isDefined);
}

export async function answerOffer(
  core: Core,
  {id, goal, target}: Offer,
  isAccepted: boolean,
): Promise<OfferAnswer> {
  const today = core.today();
  const answer = {
    offerId: id,
    goalId: goal.id,
    answeredOn: today,
    targetBefore: goal.target,
    targetAfter: isAccepted ? target.value : goal.target,
  };
  const changedGoal = setTarget(goal, {...target, from: today});
  await core.records.apply([
    saving(OFFER_ANSWERS, answer),
    ...(isAccepted ? [saving(GOALS, changedGoal)] : []),
  ]);
  return answer;
}

export function undoAnswer(core: Core, {id, goal}: Offer): Promise<void> {
  return core.records.apply([deleting(OFFER_ANSWERS, id), saving(GOALS, goal)]);
}
