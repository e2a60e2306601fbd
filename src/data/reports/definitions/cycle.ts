import {sortedByKey} from '../../../lib/collections';
import {findHelpTopic, getHelpMessage} from '../../../lib/help/helpRules';
import {getLastDate, pluckDays, selectDays} from '../../../lib/reports/scope';
import {
  createBleedingSection,
  type BleedingInput,
} from '../../../lib/reports/sections/bleeding';
import {createCyclesSection} from '../../../lib/reports/sections/cycles';
import {createCycleSymptomsSection} from '../../../lib/reports/sections/cycleSymptoms';
import {
  createLactationSection,
  createPregnancySection,
} from '../../../lib/reports/sections/lifeStages';
import {loadCycle, type CycleOverview} from '../../cycle/cycle';
import {loadHelpContext} from '../../menopause/menopause';
import {
  defineMetricSection,
  defineSection,
  LEVEL_OPTIONS,
  type ReportDefinition,
} from '../definition';
import type {ReportReader} from '../reader';
import {loadCycleTable} from '../recordTables';
import {readStageIntervals, readSymptoms} from '../sharedReads';

function readCycles({core}: ReportReader): Promise<CycleOverview> {
  return loadCycle(core);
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
  const topic =
    lastDate &&
    findHelpTopic(
      [{metric: 'spotting', value: 1}],
      await loadHelpContext(reader.core, lastDate),
    );
  const message = topic && getHelpMessage(topic);
  return {
    flowDays,
    spottingDays: spotting.days,
    advice: message ? `${message.title}. ${message.body}` : undefined,
  };
}

export const CYCLE_REPORT: ReportDefinition = {
  kinds: [
    'menstrualFlow',
    'menstrualPeriod',
    'spotting',
    'basalTemperature',
    'pregnancy',
    'lactation',
  ],
  sections: [
    defineSection(readStageIntervals, createPregnancySection),
    defineSection(readCycles, createCyclesSection),
    defineSection(readStageIntervals, createLactationSection),
    defineSection(readBleeding, createBleedingSection),
    defineSection(
      reader =>
        Promise.all([reader.loadShared(readCycles), readSymptoms(reader)]),
      createCycleSymptomsSection,
    ),
    defineMetricSection('basalTemperature', LEVEL_OPTIONS),
  ],
  recordTables: [loadCycleTable],
};
