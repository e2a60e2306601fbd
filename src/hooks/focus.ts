import {
  loadAboutYou,
  saveBodyDetails,
  type BodyDetails,
} from '../data/focus/aboutYou';
import {loadFocusChoices} from '../data/focus/focusChoices';
import {
  loadFocus,
  loadFocusPlan,
  loadPlanProposal,
  startPlan,
} from '../data/focus/focusPlan';
import {loadFocusHeadline, type FocusHeadline} from '../data/focus/mainMeasure';
import {
  hasCustomReportOrder,
  loadReportOrder,
  resetReportOrder,
  saveReportOrder,
} from '../data/focus/reportOrder';
import {loadSignals, type Signal} from '../data/focus/signals';
import {correctBodyDetails} from '../data/goals/goals';
import type {FocusChoices} from '../lib/focus/focusChoices';
import {getPlanWeek} from '../lib/focus/mainMeasure';
import type {PlanDraft, PlanProposal} from '../lib/focus/planDraft';
import type {AboutYou} from '../models/aboutYou';
import type {FocusId} from '../models/focus';
import type {GoalKey} from '../models/goal';
import type {ReportId} from '../models/report';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useFocus(): Load<FocusId> {
  return useCoreQuery(['focus'], loadFocus);
}

export function usePlanWeek(): Load<number> {
  return useCoreQuery(['focusWeek'], async core => {
    const {startedOn} = await loadFocusPlan(core);
    return getPlanWeek(startedOn, core.today(), core.calendar);
  });
}

export function useFocusChoices(): Load<FocusChoices> {
  return useCoreQuery(['focusChoices'], loadFocusChoices);
}

export function usePlanProposal(
  focus: FocusId,
  addedKeys: readonly GoalKey[],
): Load<PlanProposal> {
  return useCoreQuery(
    ['planProposal', focus, addedKeys],
    core => loadPlanProposal(core, focus, addedKeys),
    {keepsPrevious: true},
  );
}

export function useStartPlan(): Action<PlanDraft> {
  return useCoreAction(startPlan);
}

export function useFocusHeadline(): Load<FocusHeadline> {
  return useCoreQuery(['focusHeadline'], loadFocusHeadline);
}

export function useSignals(): Load<Signal[]> {
  return useCoreQuery(['signals'], loadSignals);
}

/** The order for `focus`, or else for the current focus. */
export function useReportOrder(focus?: FocusId): Load<ReportId[]> {
  return useCoreQuery(['reportOrder', focus], core =>
    loadReportOrder(core, focus),
  );
}

export function useHasCustomReportOrder(): Load<boolean> {
  return useCoreQuery(['hasCustomReportOrder'], hasCustomReportOrder);
}

export function useSaveReportOrder(): Action<ReportId[]> {
  return useCoreAction(saveReportOrder);
}

export function useResetReportOrder(): Action {
  return useCoreAction(resetReportOrder);
}

export function useAboutYou(): Load<AboutYou> {
  return useCoreQuery(['aboutYou'], loadAboutYou);
}

export function useSaveBodyDetails(): Action<BodyDetails> {
  return useCoreAction(saveBodyDetails);
}

export function useCorrectBodyDetails(): Action<
  BodyDetails,
  {hasRetiredGoal: boolean}
> {
  return useCoreAction(correctBodyDetails);
}
