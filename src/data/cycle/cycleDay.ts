import {addDays} from '../../lib/calendar/dates';
import {datesIn, oneDay} from '../../lib/calendar/ranges';
import {byStart} from '../../lib/calendar/spans';
import {
  DAY_FORM_METRICS,
  getBleedingMetric,
  listChangedMetrics,
  needsPregnancyHelp,
  wouldStartPeriod,
  type BleedingMetric,
  type DayValues,
} from '../../lib/cycle/cycleDay';
import {getCycleDay} from '../../lib/cycle/cycles';
import {canStartPregnancy, getLifeStageOn} from '../../lib/cycle/lifeStage';
import {findHelpTopic, type HelpTopic} from '../../lib/help/helpRules';
import {groupIntoEntries} from '../../lib/log/entries';
import {isSymptom} from '../../lib/symptoms/symptoms';
import type {MetricId} from '../../models/catalogue';
import {FLOW, PREGNANCY_RESULT} from '../../models/categories';
import type {LifeStage} from '../../models/lifeStage';
import type {Entry, Sample} from '../../models/sample';
import type {DateRange, LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadHelpContext} from '../help/helpContext';
import {createQueue} from '../tasks';
import {loadCycleAround, type CycleOverview} from './cycle';
import type {EntryChange, Undo} from './entryChanges';
import {applyFlowChanges} from './periodStarts';

const NOON_MINUTE = 12 * 60;
/** A test can stay positive for weeks after a pregnancy ends, so it prompts nothing in this time. */
const RESIDUAL_POSITIVE_DAYS = 42;

export interface CycleDayForm {
  date: LocalDate;
  values: DayValues;
  /** Whether flow on `date` starts a period. Ignored without flow. */
  isStart: boolean;
}

export interface CycleDay extends CycleDayForm {
  cycle: CycleOverview;
  cycleDay?: number;
  lifeStage: LifeStage;
  bleedingMetric: BleedingMetric;
  /** The latest own sample of each metric, which is the one that the form edits. */
  editableSamples: ReadonlyMap<MetricId, Sample>;
  /** Other apps' samples and earlier own ones. */
  readOnlySamples: Sample[];
}

export interface SavedCycleDay {
  undo: Undo;
  helpTopic?: HelpTopic;
  offersPregnancyMode: boolean;
}

/** Each save diffs against what the previous one stored, so a double tap writes once. */
const enqueueSave = createQueue();

export async function loadCycleDay(
  core: Core,
  date: LocalDate,
): Promise<CycleDay> {
  const span = core.calendar.spanOf(oneDay(date));
  const [cycle, reads] = await Promise.all([
    loadCycleAround(core, date),
    Promise.all(
      [...DAY_FORM_METRICS, 'menstrualPeriod' as const].map(metric =>
        core.health.samples(metric, span),
      ),
    ),
  ]);
  const samples = reads.flatMap(read => read.samples).sort(byStart);
  const editableSamples = new Map(
    samples
      .filter(({entryId, start}) => entryId && start >= span.start)
      .map(sample => [sample.metric, sample]),
  );
  return {
    date,
    values: {
      ...Object.fromEntries(
        [...editableSamples].map(([metric, {value}]) => [metric, value]),
      ),
      menstrualFlow: cycle.flowDays.get(date)?.flow,
    },
    isStart: wouldStartPeriod(cycle, date),
    cycle,
    cycleDay: getCycleDay(cycle.cycles, cycle.intervals, date),
    lifeStage: getLifeStageOn(cycle.intervals, date),
    bleedingMetric: selectBleedingMetric(cycle, editableSamples, date),
    editableSamples,
    readOnlySamples: samples.filter(
      sample => editableSamples.get(sample.metric) !== sample,
    ),
  };
}

/** Existing bleeding stays editable after a pregnancy's dates have changed around it. */
function selectBleedingMetric(
  cycle: CycleOverview,
  editableSamples: CycleDay['editableSamples'],
  date: LocalDate,
): BleedingMetric {
  if (editableSamples.has('pregnancyBleeding')) {
    return 'pregnancyBleeding';
  }
  return cycle.flowDays.has(date)
    ? 'menstrualFlow'
    : getBleedingMetric(cycle.intervals, date);
}

function createDayEntry(
  core: Core,
  date: LocalDate,
  metric: MetricId,
  value: number,
): Entry {
  const start =
    date === core.today()
      ? core.now()
      : core.calendar.instantAt(date, NOON_MINUTE);
  // A symptom can be moved to another date later, so its id must not depend on `date`.
  const id = isSymptom(metric) ? core.newId() : `${metric}-${date}`;
  return {id, readings: [{metric, start, end: start, value}]};
}

function createEntryChange(
  core: Core,
  day: CycleDay,
  metric: MetricId,
  formValue: number | undefined,
): EntryChange {
  // Another app's flow cannot be deleted, so clearing it stores an overriding "none".
  const overridesFlow =
    metric === 'menstrualFlow' &&
    day.readOnlySamples.some(
      sample =>
        sample.metric === 'menstrualFlow' ||
        sample.metric === 'menstrualPeriod',
    );
  const value = formValue ?? (overridesFlow ? FLOW.none : undefined);
  const ownSample = day.editableSamples.get(metric);
  const before = ownSample && groupIntoEntries([ownSample])[0];
  if (value === undefined) {
    return {before};
  }
  return {
    before,
    after: before
      ? {...before, readings: [{...before.readings[0], value}]}
      : createDayEntry(core, day.date, metric, value),
  };
}

export function saveCycleDay(
  core: Core,
  form: CycleDayForm,
): Promise<SavedCycleDay> {
  return enqueueSave(async () => {
    const day = await loadCycleDay(core, form.date);
    const changedMetrics = listChangedMetrics(day.values, form.values);
    const changes = changedMetrics.map(metric =>
      createEntryChange(core, day, metric, form.values[metric]),
    );
    const undo = await applyFlowChanges(core, changes, form);
    const savedReadings = changes.flatMap(({after}) => after?.readings ?? []);
    return {
      undo,
      helpTopic: findHelpTopic(savedReadings, {
        ...(await loadHelpContext(core, form.date)),
        isPregnant: needsPregnancyHelp(
          day.cycle.intervals,
          form.date,
          core.today(),
        ),
      }),
      offersPregnancyMode:
        changedMetrics.includes('pregnancyTest') &&
        form.values.pregnancyTest === PREGNANCY_RESULT.positive &&
        canStartPregnancy(day.cycle.intervals, {
          from: addDays(form.date, -RESIDUAL_POSITIVE_DAYS),
          to: core.today(),
        }),
    };
  });
}

/** Logs unspecified flow on each date of `range` that has none, with a period starting on the first. */
export function savePastPeriod(core: Core, range: DateRange): Promise<Undo> {
  return enqueueSave(async () => {
    const {flowDays} = await loadCycleAround(core, range.from);
    const {samples} = await core.health.samples(
      'menstrualFlow',
      core.calendar.spanOf(range),
    );
    const ownEntries = groupIntoEntries(samples);
    const changes = datesIn(range)
      .filter(date => !flowDays.has(date))
      .map(date =>
        createDayEntry(core, date, 'menstrualFlow', FLOW.unspecified),
      )
      .map(after => ({
        before: ownEntries.find(({id}) => id === after.id),
        after,
      }));
    return applyFlowChanges(core, changes, {date: range.from, isStart: true});
  });
}
