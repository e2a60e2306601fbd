import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {UnsavedGuard, useLeave} from '../../components/UnsavedGuard';
import {useFormat, useToday} from '../../contexts/CoreContext';
import {useGoalForm, useSaveGoal} from '../../hooks/goals';
import {draftGoal, type GoalEdits} from '../../lib/goals/goalDraft';
import {canSetTarget} from '../../lib/goals/goalFit';
import {DEFAULT_LIVE_ACTIVITY_HOURS, isActive} from '../../lib/goals/targets';
import {getGoalId, type Goal, type GoalKey} from '../../models/goal';
import {FitHeader} from './components/FitHeader';
import {GoalKeyFields} from './components/GoalKeyFields';
import {LiveActivityField} from './components/LiveActivityField';
import {TargetFields} from './components/TargetFields';

/** For a new goal, `metric` and `period` are only the initial choice. */
type Props = StaticScreenProps<
  Pick<Goal, 'metric' | 'period'> & {isNew?: boolean}
>;

export function GoalFormScreen({route}: Props): ReactElement {
  const {isNew, ...initialKey} = route.params;
  const {t} = useTranslation('goals');
  const format = useFormat();
  const today = useToday();
  const leave = useLeave();
  const [key, setKey] = useState(initialKey);
  const [edits, setEdits] = useState<GoalEdits>();
  const [chosenHour, setChosenHour] = useState<number>();
  const [showsError, setShowsError] = useState(false);
  const load = useGoalForm(key);
  const stored = load.data?.stored;
  const save = useSaveGoal(stored);
  const hour =
    chosenHour ??
    stored?.liveActivityFromHour ??
    DEFAULT_LIVE_ACTIVITY_HOURS[key.metric];

  function changeKey(nextKey: GoalKey): void {
    setKey(nextKey);
    setEdits(undefined);
    setShowsError(false);
  }

  function submitGoal(): void {
    if (!load.data || getGoalId(load.data.fit) !== getGoalId(key)) {
      return;
    }
    const {target, keepsTarget} = draftGoal(
      load.data,
      edits ?? {},
      today,
      format,
    );
    setShowsError(true);
    if (target || keepsTarget) {
      save.mutate(
        {
          ...key,
          target: keepsTarget ? undefined : target,
          liveActivityFromHour: hour,
        },
        {onSuccess: leave},
      );
    }
  }

  const hint =
    stored && isActive(stored)
      ? t(isNew ? 'form.exists' : 'form.fromToday')
      : undefined;
  return (
    <Screen
      title={t(isNew ? 'list.add' : 'detail.edit')}
      footer={
        <Button
          label={t('form.save')}
          disabled={!load.data || !canSetTarget(load.data.fit)}
          busy={save.isPending}
          onPress={submitGoal}
        />
      }>
      <UnsavedGuard when={edits !== undefined || chosenHour !== undefined} />
      {isNew && <GoalKeyFields value={key} onChange={changeKey} />}
      <Loaded load={load} skeleton={[260]}>
        {data => (
          <Card>
            {!isNew && <FitHeader fit={data.fit} />}
            <TargetFields
              fit={data.fit}
              draft={draftGoal(data, edits ?? {}, today, format)}
              hint={hint}
              showsError={showsError}
              onEdit={changes => setEdits({...edits, ...changes})}
            />
          </Card>
        )}
      </Loaded>
      <LiveActivityField
        metric={key.metric}
        hour={hour}
        onChange={setChosenHour}
      />
    </Screen>
  );
}
