import {sortIntoDays} from '../../../lib/calendar/sortIntoDays';
import {sortedByKey} from '../../../lib/collections';
import {getLifeStageOn} from '../../../lib/cycle/lifeStage';
import {findHelpTopic} from '../../../lib/help/helpRules';
import {getLastDate, pluckDays, selectDays} from '../../../lib/reports/scope';
import {
  createBleedingSection,
  type BleedingInput,
} from '../../../lib/reports/sections/bleeding';
import {createCyclesSection} from '../../../lib/reports/sections/cycles';
import {createCycleSymptomsSection} from '../../../lib/reports/sections/cycleSymptoms';
import {
  createFeedsSection,
  createIntervalsSection,
  createPregnancySection,
  type PregnancyInput,
} from '../../../lib/reports/sections/lifeStages';
import type {DayMap} from '../../../models/days';
import type {Feed} from '../../../models/feed';
import type {LocalDate} from '../../../models/time';
import type {Core} from '../../core';
import {loadCycleAround, type CycleOverview} from '../../cycle/cycle';
import {loadStageIntervals} from '../../cycle/lifeStage';
import {FEEDS} from '../../lactation/lactation';
import {loadHelpContext} from '../../help/helpContext';
import {loadPregnancyWeight} from '../../pregnancy/weight';
import {
  defineMetricSection,
  defineSection,
  LEVEL_OPTIONS,
  type ReportDefinition,
} from '../definition';
import type {ReportReader} from '../reader';
import {loadCycleTable} from '../recordTables';
import {readStageIntervals, readSymptoms} from '../sharedReads';

function readCycles({
  core,
  historyRange,
  runRead,
}: ReportReader): Promise<CycleOverview> {
  return runRead(() => loadCycleAround(core, historyRange.from));
}

export async function readBleeding(
  reader: ReportReader,
): Promise<BleedingInput> {
  const [overview, spotting, inPregnancy] = await Promise.all([
    reader.loadShared(readCycles),
    reader.readFigure('spotting'),
    reader.readFigure('pregnancyBleeding'),
    reader.readFigure('menstrualFlow'),
  ]);
  const flowDays = sortedByKey([
    ...pluckDays(overview.flowDays, ({flow}) => flow),
    ...pluckDays(inPregnancy.days, ({value}) => value || undefined),
  ]);
  const lastDate = getLastDate(
    selectDays(
      sortedByKey([...flowDays, ...spotting.days]),
      reader.scope.range,
    ),
  );
  const helpTopic = lastDate
    ? findHelpTopic(
        [{metric: 'spotting', value: 1}],
        await loadHelpContext(reader.core, lastDate),
      )
    : undefined;
  return {flowDays, spottingDays: spotting.days, helpTopic};
}

async function readPregnancy(
  reader: ReportReader,
): Promise<PregnancyInput | undefined> {
  const intervals = await reader.loadShared(readStageIntervals);
  const progress = getLifeStageOn(intervals, reader.scope.range.to).pregnancy;
  return (
    progress && {
      progress,
      weight: await loadPregnancyWeight(reader.core, progress.interval),
    }
  );
}

async function readFeeds({
  core,
}: Pick<ReportReader, 'core'>): Promise<DayMap<Feed[]>> {
  const feeds = await core.records.list(FEEDS);
  return sortIntoDays(
    feeds.sort((a, b) => a.start - b.start),
    core.calendar,
  );
}

async function loadRecordDates(core: Core): Promise<LocalDate[]> {
  const [intervals, feedDays] = await Promise.all([
    loadStageIntervals(core),
    readFeeds({core}),
  ]);
  return [...intervals.map(({start}) => start), ...feedDays.keys()];
}

export const CYCLE_REPORT: ReportDefinition = {
  kinds: ['menstrualFlow', 'menstrualPeriod', 'spotting', 'basalTemperature'],
  loadRecordDates,
  sections: [
    defineSection(readPregnancy, createPregnancySection),
    defineSection(readCycles, createCyclesSection),
    defineSection(readFeeds, createFeedsSection),
    defineSection(readBleeding, createBleedingSection),
    defineSection(
      reader =>
        Promise.all([reader.loadShared(readCycles), readSymptoms(reader)]),
      createCycleSymptomsSection,
    ),
    defineMetricSection('basalTemperature', LEVEL_OPTIONS),
    defineSection(readStageIntervals, createIntervalsSection),
  ],
  recordTables: [loadCycleTable],
};
