import {METRICS} from '../../models/catalogue';
import type {Effort} from '../../models/focus';
import {
  GOAL_METRICS,
  type DatedTarget,
  type Goal,
  type GoalKey,
} from '../../models/goal';
import type {LocalDate} from '../../models/time';
import type {Formatter} from '../format/formatter';
import {amountAsTyped} from '../input/parseAmount';
import {
  createTarget,
  getSetting,
  parseSetting,
  suggestSetting,
  type GoalFit,
} from './goalFit';
import {USUAL_PERIODS} from './goalLimits';
import {getLatestTarget, isActive} from './targets';

export interface GoalFormData {
  fit: GoalFit;
  /** The effort that the prefilled target is fitted at. */
  effort: Effort;
  /** The running or retired goal with the same metric and period. */
  stored?: Goal;
}

/** What the user changed in the form. An absent field has its prefilled value. */
export interface GoalEdits {
  text?: string;
  effort?: Effort;
}

export interface GoalDraft {
  text: string;
  effort: Effort;
  /** The fitted setting as the field would hold it, if there is one. */
  fittedText?: string;
  /** Exactly one of `target` and `error` is set. */
  target?: DatedTarget;
  error?: string;
  /** A running goal's target was not changed, so saving leaves it as it is. */
  keepsTarget: boolean;
}

export function draftGoal(
  {fit, effort: planEffort, stored}: GoalFormData,
  edits: GoalEdits,
  today: LocalDate,
  format: Formatter,
): GoalDraft {
  const formatSetting = (setting: number | undefined): string | undefined =>
    setting === undefined
      ? undefined
      : amountAsTyped(METRICS[fit.metric].measure, setting, format);
  const running =
    stored && isActive(stored) ? getLatestTarget(stored) : undefined;
  const runningText = formatSetting(running && getSetting(running));
  const initialEffort = running?.weightStage?.effort ?? planEffort;
  const fittedText = formatSetting(
    suggestSetting(fit, planEffort, format.units),
  );

  const {text = runningText ?? fittedText ?? '', effort = initialEffort} =
    edits;
  const parsed = parseSetting(text, fit, format);
  const isOverdue = (running?.weightStage?.dueOn ?? today) < today;
  const keepsTarget =
    text === runningText && effort === initialEffort && !isOverdue;
  return {
    text,
    effort,
    fittedText,
    target: parsed.ok
      ? createTarget(fit, parsed.value, effort, today)
      : undefined,
    error: parsed.ok ? undefined : parsed.error,
    keepsTarget,
  };
}

/** The first metric that has no goal yet, with its usual period. */
export function suggestNewGoal(goals: readonly GoalKey[]): GoalKey {
  const metric =
    GOAL_METRICS.find(id => !goals.some(goal => goal.metric === id)) ??
    GOAL_METRICS[0];
  return {metric, period: USUAL_PERIODS[metric]};
}
