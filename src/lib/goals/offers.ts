import {textOf} from '../../i18n';
import type {Effort} from '../../models/focus';
import type {DatedTarget, Goal} from '../../models/goal';
import type {OfferAnswer, OfferKind} from '../../models/offer';
import type {DateRange, LocalDate} from '../../models/time';
import {startOfMonth} from '../calendar/dates';
import type {Formatter} from '../format/formatter';
import {proposeAdjustment} from './adjustTarget';
import {describeUsual} from './evidence';
import {
  canFit,
  createAmountTarget,
  fitTarget,
  type AmountFit,
} from './fitTarget';
import type {GoalCard} from './goalCard';
import type {GoalFit} from './goalFit';
import {formatPeriodCount, formatShortAmount, getGoalName} from './goalText';
import {countMet} from './periods';
import {getLatestTarget} from './targets';
import {
  createNextWeightTarget,
  isCompleteProfile,
  type WeightFit,
} from './weightTarget';

const t = textOf('goals');

/** A proposed change to a goal. Nothing changes unless the user accepts it. */
export interface Offer {
  id: string;
  kind: OfferKind;
  goal: Goal;
  target: DatedTarget;
  text: string;
}

export interface OfferContext {
  today: LocalDate;
  lastWeek: DateRange;
  effort: Effort;
  /** The first day of the current pregnancy or lactation. */
  maternityStart?: LocalDate;
  format: Formatter;
}

/** `occasion` is the date that distinguishes this offer from later ones of its kind. */
function identifyOffer(
  kind: OfferKind,
  goal: Goal,
  occasion: LocalDate,
): Pick<Offer, 'id' | 'kind' | 'goal'> {
  return {id: `${occasion}/${goal.id}/${kind}`, kind, goal};
}

function formatChange(
  goal: Goal,
  value: number,
  format: Formatter,
): Record<'name' | 'before' | 'after', string> {
  return {
    name: getGoalName(goal).toLowerCase(),
    before: formatShortAmount(goal.metric, goal.target, format),
    after: formatShortAmount(goal.metric, value, format),
  };
}

function offerGentleTarget(
  goal: Goal,
  fit: AmountFit,
  {today, effort, maternityStart, format}: OfferContext,
): Offer | undefined {
  const value = fitTarget(fit, 'gentle');
  // Less sleep or water is no relief.
  const isExertion = goal.metric !== 'sleep' && goal.metric !== 'water';
  const isGentle =
    value >= goal.target || (goal.origin === 'plan' && effort === 'gentle');
  if (!maternityStart || !isExertion || isGentle) {
    return undefined;
  }
  return {
    ...identifyOffer('gentle', goal, maternityStart),
    target: createAmountTarget(fit, value, today),
    text: t('offer.gentle', formatChange(goal, value, format)),
  };
}

/** Offered once a starting point can be fitted, or when a sleep tracker comes or goes. */
function offerFit(
  goal: Goal,
  fit: AmountFit,
  {today, effort, maternityStart, format}: OfferContext,
): Offer | undefined {
  const {
    from,
    isStartingPoint,
    measuresTimeInBed = false,
  } = getLatestTarget(goal);
  const value = fitTarget(fit, maternityStart ? 'gentle' : effort);
  const hasNewSource =
    fit.hasSource && measuresTimeInBed !== fit.measuresTimeInBed;
  const isNewlyFitted = isStartingPoint && canFit(fit) && value !== goal.target;
  if (!hasNewSource && !isNewlyFitted) {
    return undefined;
  }
  const sourceKey = fit.measuresTimeInBed
    ? 'offer.timeInBed'
    : 'offer.timeAsleep';
  return {
    ...identifyOffer('fit', goal, from),
    target: createAmountTarget(fit, value, today),
    text: t(hasNewSource ? sourceKey : 'offer.fit', {
      ...formatChange(goal, value, format),
      usual: describeUsual(fit, format),
    }),
  };
}

function offerAdjustment(
  {goal, periods, current}: GoalCard,
  fit: AmountFit,
  {today, lastWeek, format}: OfferContext,
): Offer | undefined {
  const adjustment = proposeAdjustment(goal, periods, lastWeek, fit.limits);
  const mayRise = fit.mayRise && current.status !== 'paused';
  if (!adjustment || (adjustment.kind === 'raise' && !mayRise)) {
    return undefined;
  }
  const {kind, value} = adjustment;
  const {measuresTimeInBed} = getLatestTarget(goal);
  return {
    ...identifyOffer(kind, goal, lastWeek.from),
    target: {from: today, value, measuresTimeInBed},
    text: t(`offer.${kind}.${fit.baseline.unit}`, {
      ...formatChange(goal, value, format),
      met: countMet(adjustment.periods),
      total: formatPeriodCount(
        goal.metric,
        goal.period,
        adjustment.periods.length,
      ),
    }),
  };
}

function offerWeightChange(
  goal: Goal,
  {body}: WeightFit,
  {today, format}: OfferContext,
): Offer | undefined {
  const stage = getLatestTarget(goal).weightStage;
  const isDue = stage && stage.direction !== 'hold' && stage.dueOn < today;
  if (!isDue || !isCompleteProfile(body)) {
    return undefined;
  }
  const target = createNextWeightTarget(stage, body, today);
  const holdKey =
    target.value === stage.finalKg ? 'weightArrived' : 'weightStop';
  const key = target.weightStage?.direction === 'hold' ? holdKey : 'weightNext';
  return {
    ...identifyOffer('weight', goal, startOfMonth(today)),
    target,
    text: t(`offer.${key}`, {
      ...formatChange(goal, target.value, format),
      trend: format.amount('mass', body.trendKg),
      final: format.amount('mass', stage.finalKg),
      date: format.date(target.weightStage?.dueOn ?? today),
    }),
  };
}

/** The offers that apply to a goal today, the most important first. */
export function findOffers(
  card: GoalCard,
  fit: GoalFit,
  context: OfferContext,
): Offer[] {
  const offers =
    fit.metric === 'weight'
      ? [offerWeightChange(card.goal, fit, context)]
      : [
          offerFit(card.goal, fit, context),
          offerGentleTarget(card.goal, fit, context),
          offerAdjustment(card, fit, context),
        ];
  return offers.filter(offer => offer !== undefined);
}

export function describeAnswer(
  {metric}: Goal,
  {
    targetBefore,
    targetAfter,
  }: Pick<OfferAnswer, 'targetBefore' | 'targetAfter'>,
  format: Formatter,
): string {
  return t(targetAfter === targetBefore ? 'offer.kept' : 'offer.changed', {
    before: formatShortAmount(metric, targetBefore, format),
    after: formatShortAmount(metric, targetAfter, format),
  });
}
