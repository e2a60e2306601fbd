import {useTranslation} from 'react-i18next';
import {useFormat} from '../contexts/CoreContext';
import type {Core} from '../data/core';
import {loadBreaks, replaceBreak} from '../data/goals/breaks';
import {
  loadCurrentCheckIn,
  loadPastCheckIns,
  type CurrentCheckIn,
} from '../data/goals/checkIns';
import {
  loadGoalCards,
  loadGoalDetail,
  type GoalDetail,
} from '../data/goals/goalCards';
import {loadGoalForm} from '../data/goals/goalForm';
import {
  loadRetiredGoals,
  replaceGoal,
  restoreGoal,
  retireGoals,
  saveGoal,
  type GoalInput,
} from '../data/goals/goals';
import {answerOffer, undoAnswer} from '../data/goals/offers';
import type {CheckIn} from '../lib/goals/checkIn';
import type {GoalCard} from '../lib/goals/goalCard';
import type {GoalFormData} from '../lib/goals/goalDraft';
import {describeAnswer, type Offer} from '../lib/goals/offers';
import type {Break} from '../models/break';
import {getGoalId, type Goal, type GoalKey} from '../models/goal';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';
import {useUndoToast} from './useUndoToast';

export function useGoalCards(): Load<GoalCard[]> {
  return useCoreQuery(['goalCards'], loadGoalCards);
}

export function useRetiredGoals(): Load<Goal[]> {
  return useCoreQuery(['retiredGoals'], loadRetiredGoals);
}

export function useGoalDetail(id: string): Load<GoalDetail | undefined> {
  return useCoreQuery(['goal', id], (core, task) =>
    loadGoalDetail(core, id, task),
  );
}

export function useGoalForm(key: GoalKey): Load<GoalFormData> {
  return useCoreQuery(
    ['goalForm', getGoalId(key)],
    core => loadGoalForm(core, key),
    {keepsPrevious: true},
  );
}

export function useBreaks(): Load<Break[]> {
  return useCoreQuery(['breaks'], loadBreaks);
}

export function useCurrentCheckIn(): Load<CurrentCheckIn> {
  return useCoreQuery(['checkIn'], loadCurrentCheckIn);
}

export function usePastCheckIns(): Load<CheckIn[]> {
  return useCoreQuery(['pastCheckIns'], loadPastCheckIns);
}

interface Confirmation {
  text: string;
  undo(): Promise<void>;
}

/** An action that is confirmed by a toast with Undo. */
function useUndoableAction<Input>(
  act: (core: Core, input: Input) => Promise<Confirmation>,
): Action<Input> {
  const showUndoToast = useUndoToast();
  return useCoreAction(async (core, input: Input) => {
    const {text, undo} = await act(core, input);
    showUndoToast(text, undo);
  });
}

export function useSaveGoal(stored: Goal | undefined): Action<GoalInput> {
  const {t} = useTranslation('goals');
  return useUndoableAction(async (core, input: GoalInput) => {
    await saveGoal(core, input);
    return {
      text: t('form.saved'),
      undo: () => replaceGoal(core, getGoalId(input), stored),
    };
  });
}

export function useRetireGoal(): Action<Goal> {
  const {t} = useTranslation('goals');
  return useUndoableAction(async (core, goal: Goal) => {
    await retireGoals(core, [goal]);
    return {
      text: t('detail.retired'),
      undo: () => replaceGoal(core, goal.id, goal),
    };
  });
}

export function useRestoreGoal(): Action<Goal> {
  const {t} = useTranslation('goals');
  return useUndoableAction(async (core, goal: Goal) => {
    await restoreGoal(core, goal);
    return {
      text: t('detail.restored'),
      undo: () => replaceGoal(core, goal.id, goal),
    };
  });
}

/** The action's input is whether the offer is accepted. */
export function useAnswerOffer(offer: Offer): Action<boolean> {
  const format = useFormat();
  return useUndoableAction(async (core, isAccepted: boolean) => {
    const answer = await answerOffer(core, offer, isAccepted);
    return {
      text: describeAnswer(offer.goal, answer, format),
      undo: () => undoAnswer(core, offer),
    };
  });
}

interface BreakChange {
  /** Absent to delete the break. */
  item?: Omit<Break, 'id'>;
  confirmation: string;
}

/** Changes `stored`, or adds a break if there is none. */
export function useChangeBreak(stored: Break | undefined): Action<BreakChange> {
  return useUndoableAction(async (core, {item, confirmation}: BreakChange) => {
    const id = stored?.id ?? core.newId();
    await replaceBreak(core, id, item);
    return {text: confirmation, undo: () => replaceBreak(core, id, stored)};
  });
}
