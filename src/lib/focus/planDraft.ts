import type {Effort, FocusId} from '../../models/focus';
import {getGoalId, type DatedTarget, type Goal} from '../../models/goal';
import type {Units} from '../../models/preferences';
import type {Instant, LocalDate} from '../../models/time';
import {
  createTarget,
  getStepperRange,
  suggestSetting,
  type GoalFit,
} from '../goals/goalFit';
import {applyTarget, isActive, markRetired} from '../goals/targets';
import type {MaternityStage} from '../goals/weightTarget';
import {clamp} from '../stats';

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

/** The user's adjustments. Goals are keyed by id. */
export interface PlanChoices {
  effort?: Effort;
  settings?: Readonly<Partial<Record<string, number>>>;
  droppedIds?: readonly string[];
  addedIds?: readonly string[];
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
}

export function getDefaultEffort({
  focus,
  maternityStage,
}: PlanProposal): Effort {
  return focus === 'stress' || maternityStage ? 'gentle' : 'steady';
}

function planGoal(
  fit: GoalFit,
  {today, units, storedGoals}: PlanProposal,
  {settings = {}, addedIds = []}: PlanChoices,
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
  const setting = clamp(settings[id] ?? suggested, min, max);
  const isOwn = setting !== suggested || addedIds.includes(id);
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
  choices: PlanChoices = {},
): PlanDraft {
  const {effort = getDefaultEffort(proposal), droppedIds = []} = choices;
  const running = proposal.storedGoals.filter(isActive);
  const ownGoals = running.filter(({origin}) => origin === 'user');
  const skippedIds = [...droppedIds, ...ownGoals.map(({id}) => id)];
  const goals = proposal.fits
    .filter(fit => !skippedIds.includes(getGoalId(fit)))
    .map(fit => planGoal(fit, proposal, choices, effort));
  const retiredGoals = running.filter(
    goal =>
      goal.origin === 'plan' &&
      !goals.some(({predecessor}) => predecessor === goal),
  );
  return {focus: proposal.focus, effort, goals, ownGoals, retiredGoals};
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
