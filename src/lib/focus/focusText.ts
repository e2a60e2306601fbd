import {textOf} from '../../i18n';
import type {FocusId} from '../../models/focus';
import type {ReportId} from '../../models/report';
import type {GoalCard} from '../goals/goalCard';
import {countMet} from '../goals/periods';
import {findLossRestriction} from '../goals/weightTarget';
import {hasFittedGoal, type PlanDraft, type PlanProposal} from './planDraft';

const t = textOf('focus');

export function getFocusName(focus: FocusId): string {
  return t(`name.${focus}`);
}

/** Why `report` matters for `focus`. Only a report that can lead the automatic order has a reason. */
export function getReportReason(
  focus: FocusId,
  report: ReportId,
): string | undefined {
  const reasons: Partial<Record<ReportId, string>> = t(
    `reportReason.${focus}`,
    {returnObjects: true},
  );
  return reasons[report];
}

/** A Lose weight plan that may set no loss goal is worded as staying active. */
function getPlanTheme({focus, fits}: PlanProposal): FocusId | 'stayActive' {
  const restrictsLoss = fits.some(
    fit => fit.metric === 'weight' && findLossRestriction(fit.body),
  );
  return focus === 'loseWeight' && restrictsLoss ? 'stayActive' : focus;
}

export function getPlanTitle(proposal: PlanProposal | undefined): string {
  return t(`plan.title.${proposal ? getPlanTheme(proposal) : 'generic'}`);
}

export function describePlanBasis(
  proposal: PlanProposal,
  draft: PlanDraft,
): string {
  if (proposal.maternityStage) {
    return t(`plan.basis.${proposal.maternityStage}`);
  }
  const idea = t(`plan.idea.${getPlanTheme(proposal)}`);
  return draft.goals.length === 0
    ? idea
    : `${idea} ${t(`plan.basis.${hasFittedGoal(draft) ? 'fitted' : 'unfitted'}`)}`;
}

/** The end of `Week 4 · 2 of 3 met`. */
export function describePlanStatus(cards: readonly GoalCard[]): string {
  const periods = cards.map(({current}) => current);
  const met = countMet(periods);
  if (periods.length === 0) {
    return t('status.noGoals');
  }
  if (periods.every(({status}) => status === 'paused')) {
    return t('status.paused');
  }

  if (met === 0) {
    return t('status.none');
  }
  return t(met === periods.length ? 'status.all' : 'status.some', {
    met,
    total: periods.length,
  });
}
