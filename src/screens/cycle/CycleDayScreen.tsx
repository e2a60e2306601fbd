import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {UnsavedGuard, useLeave} from '../../components/UnsavedGuard';
import {useFormat, useToday} from '../../contexts/CoreContext';
import type {
  CycleDay,
  CycleDayForm,
  SavedCycleDay,
} from '../../data/cycle/cycleDay';
import {useCycleDay, useSaveCycleDay} from '../../hooks/cycle';
import {useUndoToast} from '../../hooks/useUndoToast';
import {
  FERTILITY_METRICS,
  listChangedMetrics,
  tracksFertility,
  type DayValues,
} from '../../lib/cycle/cycleDay';
import {localDateSchema, type LocalDate} from '../../models/time';
import {BleedingCard} from './components/BleedingCard';
import {ContraceptionRow} from './components/ContraceptionRow';
import {DayFollowUp} from './components/DayFollowUp';
import {DaySymptomsCard} from './components/DaySymptomsCard';
import {FertilityCard} from './components/FertilityCard';
import {OtherSamplesCard} from './components/OtherSamplesCard';

function DayEditor({day}: {day: CycleDay}): ReactElement {
  const {t} = useTranslation(['cycle', 'common']);
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const leaveScreen = useLeave();
  const showUndoToast = useUndoToast();
  const save = useSaveCycleDay();
  const [editedValues, setEditedValues] = useState<DayValues>({});
  const [editedIsStart, setEditedIsStart] = useState<boolean>();
  const [followUp, setFollowUp] = useState<SavedCycleDay>();
  const {date, cycle, cycleDay, lifeStage} = day;
  const form: CycleDayForm = {
    date,
    values: {...day.values, ...editedValues},
    isStart: editedIsStart ?? day.isStart,
  };
  const isDirty =
    listChangedMetrics(day.values, form.values).length > 0 ||
    form.isStart !== day.isStart;
  const hasFertilityFields =
    tracksFertility(lifeStage.stage) ||
    FERTILITY_METRICS.some(metric => metric in day.values);

  function changeValues(changes: DayValues): void {
    setEditedValues(previous => ({...previous, ...changes}));
  }

  function finishEditing({undo}: SavedCycleDay): void {
    setFollowUp(undefined);
    leaveScreen();
    showUndoToast(t('day.saved', {date: format.date(date)}), undo);
  }

  function openPregnancySetup(): void {
    navigation.dispatch(StackActions.replace('Pregnancy', {opensSetup: true}));
  }

  function saveDay(): void {
    save.mutate(form, {
      onSuccess: saved =>
        saved.helpTopic || saved.offersPregnancyMode
          ? setFollowUp(saved)
          : finishEditing(saved),
    });
  }

  return (
    <Screen
      title={t('day.screenTitle', {day: format.day(date, today)})}
      footer={
        <Button
          label={t('common:action.save')}
          busy={save.isPending}
          onPress={isDirty ? saveDay : leaveScreen}
        />
      }>
      <BleedingCard
        cycleDay={cycleDay}
        metric={day.bleedingMetric}
        form={form}
        onChange={changeValues}
        onStartChange={setEditedIsStart}
      />
      <DaySymptomsCard
        stage={lifeStage.stage}
        values={form.values}
        onChange={changeValues}
      />
      {hasFertilityFields && (
        <FertilityCard values={form.values} onChange={changeValues} />
      )}
      <OtherSamplesCard samples={day.readOnlySamples} />
      {tracksFertility(lifeStage.stage) && (
        <Card padding="rows">
          <ContraceptionRow intervals={cycle.intervals} date={date} />
        </Card>
      )}
      {followUp && (
        <DayFollowUp
          saved={followUp}
          onSetUpPregnancy={openPregnancySetup}
          onDone={() => finishEditing(followUp)}
        />
      )}
      <UnsavedGuard when={isDirty && !followUp} />
    </Screen>
  );
}

function DayLoader({date}: {date: LocalDate}): ReactElement {
  const {t} = useTranslation('cycle');
  const day = useFormat().day(date, useToday());
  const load = useCycleDay(date);
  return load.state === 'ready' ? (
    <DayEditor key={date} day={load.data} />
  ) : (
    <Screen title={t('day.screenTitle', {day})}>
      <Loaded load={load} skeleton={[150, 220, 300]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

export function CycleDayScreen({
  route,
}: StaticScreenProps<{date: LocalDate}>): ReactElement {
  const {t} = useTranslation('cycle');
  const today = useToday();
  const {date} = route.params;
  return localDateSchema.safeParse(date).success && date <= today ? (
    <DayLoader date={date} />
  ) : (
    <Screen title={t('title')}>
      <Notice
        icon={CalendarOff}
        color="cycle"
        title={t('day.unavailableTitle')}
        body={t('day.unavailableBody')}
      />
    </Screen>
  );
}
