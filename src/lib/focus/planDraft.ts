import type {Effort, FocusId} from '../../models/focus';
import {
  getGoalId,
  GOAL_METRICS,
  type DatedTarget,
  type Goal,
  type GoalKey,
  type GoalMetric,
} from '../../models/goal';
import type {Units} from '../../models/preferences';
import type {Instant, LocalDate} from '../../models/time';
import {canFit} from '../goals/fitTarget';
import {
  createTarget,
  getSetting,
  getStepperRange,
  suggestSetting,
  type GoalFit,
} from '../goals/goalFit';
import {USUAL_PERIODS} from '../goals/goalLimits';
import {
  applyTarget,
  getLatestTarget,
  isActive,
  markRetired,
} from '../goals/targets';
import {findLossRestriction, type MaternityStage} from '../goals/weightTarget';
import {clamp} from '../stats';
import {FOCUS_GOALS} from './focusGoals';
import {NO_CHOICES, type PlanChoices} from './planChoices';

/** What the data says about a focus, before the user adjusts anything. */
export interface PlanProposal {
  focus: FocusId;
  today: LocalDate;
  units: Units;
  maternityStage?: MaternityStage;
  fits: GoalFit[];
  /** Every stored goal, retired ones included. */
  storedGoals: Goal[];
}

export interface PlannedGoal {
  id: string;
  fit: GoalFit;
  /** Absent for a weight goal that lacks details or is not allowed. */
  target?: DatedTarget;
  origin: Goal['origin'];
  /** The running goal whose streak this one continues. */
  predecessor?: Goal;
}

export interface PlanDraft {
  focus: FocusId;
  effort: Effort;
  goals: PlannedGoal[];
  /** Made or edited by the user, and so left alone. */
  ownGoals: Goal[];
  retiredGoals: Goal[];
  /** Nothing on this phone can record them. */
  unavailableMetrics: GoalMetric[];
}

function getDefaultEffort({focus, maternityStage}: PlanProposal): Effort {
  return focus === 'stress' || maternityStage ? 'gentle' : 'steady';
}

/** A running goal keeps a final weight that is still ahead, and a target that there is no data to refit. */
function findKeptSetting(
  fit: GoalFit,
  predecessor: Goal,
  maxSetting: number,
): number | undefined {
  const setting = getSetting(getLatestTarget(predecessor));
  const isKept = fit.metric === 'weight' ? setting <= maxSetting : !canFit(fit);
  return isKept ? setting : undefined;
}

function planGoal(
  fit: GoalFit,
  {today, units, storedGoals}: PlanProposal,
  {settings, addedKeys}: PlanChoices,
  effort: Effort,
): PlannedGoal {
  const id = getGoalId(fit);
  const predecessor = storedGoals.find(
    goal => goal.id === id && isActive(goal),
  );
  const suggested = suggestSetting(fit, effort, units);
  if (suggested === undefined) {
    return {id, fit, origin: 'plan'};
  }
  const {min, max} = getStepperRange(fit, units);
  const proposed =
    (predecessor && findKeptSetting(fit, predecessor, max)) ?? suggested;
  const setting = clamp(settings[fit.metric] ?? proposed, min, max);
  const isOwn =
    setting !== proposed || addedKeys.some(({metric}) => metric === fit.metric);
  return {
    id,
    fit,
    target: createTarget(fit, setting, effort, today),
    origin: isOwn ? 'user' : 'plan',
    predecessor,
  };
}

export function draftPlan(
  proposal: PlanProposal,
  choices = NO_CHOICES,
): PlanDraft {
  const {effort = getDefaultEffort(proposal), droppedMetrics} = choices;
  const running = proposal.storedGoals.filter(isActive);
  const ownGoals = running.filter(({origin}) => origin === 'user');
  // Steps are the one goal that cannot be logged by hand.
  const lacksStore = proposal.fits.every(
    fit => fit.metric === 'weight' || fit.state.access === 'unsupported',
  );
  const unavailableMetrics: GoalMetric[] = lacksStore ? ['steps'] : [];
  const goals = proposal.fits
    .filter(fit => !unavailableMetrics.includes(fit.metric))
    .filter(fit => !droppedMetrics.includes(fit.metric))
    .filter(fit => !ownGoals.some(({id}) => id === getGoalId(fit)))
    .map(fit => planGoal(fit, proposal, choices, effort));
  const retiredGoals = running.filter(
    goal =>
      goal.origin === 'plan' &&
      !goals.some(({predecessor}) => predecessor === goal),
  );
  return {
    focus: proposal.focus,
    effort,
    goals,
    ownGoals,
    retiredGoals,
    unavailableMetrics,
  };
}

/** The goal records that starting `draft` writes. */
export function getChangedGoals(
  draft: PlanDraft,
  storedGoals: readonly Goal[],
  today: LocalDate,
  now: Instant,
): Goal[] {
  const started = draft.goals.flatMap(({id, fit, target, origin}) => {
    const stored = storedGoals.find(goal => goal.id === id);
    return target ? [{...applyTarget(stored, fit, target, now), origin}] : [];
  });
  return [
    ...started,
    ...draft.retiredGoals.map(goal => markRetired(goal, today)),
  ];
}

export function hasFittedGoal({goals}: PlanDraft): boolean {
  return goals.some(
    ({fit, target}) => target && (fit.metric === 'weight' || canFit(fit)),
  );
}

/** One key for each metric that has no goal in `draft`. A goal about to be retired can be added back. */
export function getAddableKeys({
  focus,
  goals,
  ownGoals,
  retiredGoals,
  unavailableMetrics,
}: PlanDraft): GoalKey[] {
  const usedKeys: GoalKey[] = [...goals.map(({fit}) => fit), ...ownGoals];
  const knownKeys = [...FOCUS_GOALS[focus], ...retiredGoals];
  return GOAL_METRICS.filter(
    metric =>
      !unavailableMetrics.includes(metric) &&
      !usedKeys.some(key => key.metric === metric),
  ).map(metric => ({
    metric,
    period:
      knownKeys.find(key => key.metric === metric)?.period ??
      USUAL_PERIODS[metric],
  }));
}

/** Whether a weight goal is allowed so far, but still lacks weight, height or age. */
export function awaitsBodyDetails({goals}: PlanDraft): boolean {
  return goals.some(
    ({fit, target}) =>
      fit.metric === 'weight' && !target && !findLossRestriction(fit.body),
  );
}
