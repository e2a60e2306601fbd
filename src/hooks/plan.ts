import {useTranslation} from 'react-i18next';
import {showToast} from '../contexts/toast';
import {
  changeTrainingDays,
  endTrainingPlan,
  saveWeekEdits,
  startTrainingPlan,
} from '../data/plan/editPlan';
import {loadTrainingPlan, type PlanOverview} from '../data/plan/loadPlan';
import {loadTrainingProfile} from '../data/plan/trainingProfile';
import {
  loadWatchDelivery,
  sendToWatch,
  type SendResult,
  type WatchDelivery,
} from '../data/plan/watch';
import {hasDeniedInput, loadReadiness} from '../data/readiness/readiness';
import type {NewTrainingPlan, TrainingProfile} from '../lib/plan/planProposal';
import type {Readiness, ReadinessInput} from '../lib/readiness/readiness';
import type {ReadState} from '../models/days';
import type {SessionEdit, TrainingDays} from '../models/plan';
import type {ScheduledWeek} from '../models/planSchedule';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';
import {useUndoToast} from './useUndoToast';

export function useTrainingPlan(): Load<PlanOverview> {
  return useCoreQuery(['trainingPlan'], loadTrainingPlan);
}

export function useTrainingProfile(): Load<TrainingProfile> {
  return useCoreQuery(['trainingProfile'], loadTrainingProfile);
}

export function useReadiness(): Load<Readiness> {
  return useCoreQuery(['readiness'], loadReadiness);
}

export function useHasDeniedReadinessInput(): Load<boolean> {
  return useCoreQuery(['hasDeniedReadinessInput'], hasDeniedInput);
}

export function useInputReadState(input: ReadinessInput): Load<ReadState> {
  return useCoreQuery(['readinessInputState', input], core =>
    core.health.stateOf(input),
  );
}

export function useWatchDelivery(): Load<WatchDelivery | undefined> {
  return useCoreQuery(['watchDelivery'], loadWatchDelivery);
}

export function useStartTrainingPlan(): Action<NewTrainingPlan> {
  return useCoreAction(startTrainingPlan);
}

export function useEndTrainingPlan(): Action {
  return useCoreAction(endTrainingPlan);
}

export function useChangeTrainingDays(): Action<TrainingDays> {
  return useCoreAction(changeTrainingDays);
}

interface WeekChange {
  week: ScheduledWeek;
  edits: SessionEdit[];
  toastText: string;
}

/** Saves a week's edits, and confirms with a toast that offers Undo. */
export function useEditWeek(planId: string): Action<WeekChange> {
  const showUndoToast = useUndoToast();
  return useCoreAction(async (core, {week, edits, toastText}: WeekChange) => {
    const key = {planId, weekStart: week.range.from};
    await saveWeekEdits(core, {...key, edits});
    showUndoToast(toastText, () =>
      saveWeekEdits(core, {...key, edits: week.edits}),
    );
  });
}

export function useSendToWatch(): Action<void, SendResult> {
  const {t} = useTranslation('plan');
  return useCoreAction(sendToWatch, () =>
    showToast({text: t('watch.failed'), failed: true}),
  );
}
