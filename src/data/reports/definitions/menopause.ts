import {getLifeStageOn} from '../../../lib/cycle/lifeStage';
import {
  computePeriodGap,
  MENOPAUSE_SYMPTOMS,
} from '../../../lib/menopause/menopause';
import {
  createMetricFigure,
  type DailyFigure,
} from '../../../lib/reports/dailyFigure';
import {createFigureSection} from '../../../lib/reports/figureSection';
import {createEpisodeReducer} from '../../../lib/reports/readingReducers';
import {pluckDays} from '../../../lib/reports/scope';
import {
  createBleedingSection,
  type BleedingInput,
} from '../../../lib/reports/sections/bleeding';
import {createSleepBesideSweatsSection} from '../../../lib/reports/sections/menopause';
import {createSymptomsSection} from '../../../lib/reports/sections/symptoms';
import {loadMenopauseInput} from '../../menopause/menopause';
import {
  defineSection,
  EVENT_OPTIONS,
  type ReportDefinition,
} from '../definition';
import type {ReportReader} from '../reader';
import {loadSymptomTable} from '../recordTables';
import {readNights, readStageIntervals, readSymptoms} from '../sharedReads';
import {readBleeding} from './cycle';

const COUNTED_SYMPTOMS = ['hotFlashes', 'nightSweats'] as const;

async function readEpisodes(
  reader: ReportReader,
  symptom: (typeof COUNTED_SYMPTOMS)[number],
): Promise<DailyFigure> {
  const series = await reader.reduceDays(createEpisodeReducer(symptom));
  const presentDays = pluckDays(series.days, ({value}) => value || undefined);
  return {
    ...createMetricFigure(symptom, {...series, days: presentDays}),
    measure: 'count',
    isTotal: true,
  };
}

async function readBleedingWithGap(
  reader: ReportReader,
): Promise<BleedingInput> {
  const [bleeding, input] = await Promise.all([
    readBleeding(reader),
    loadMenopauseInput(reader.core),
  ]);
  return {...bleeding, gap: computePeriodGap(input, reader.scope.range.to)};
}

/** Headaches, periods and sleep alone do not make a menopause report. */
async function tracksMenopause(reader: ReportReader): Promise<boolean> {
  const [intervals, ...figures] = await Promise.all([
    reader.loadShared(readStageIntervals),
    ...COUNTED_SYMPTOMS.map(symptom => readEpisodes(reader, symptom)),
  ]);
  return (
    getLifeStageOn(intervals, reader.scope.range.to).menopause !== undefined ||
    figures.some(({days}) => days.size > 0)
  );
}

export const MENOPAUSE_REPORT: ReportDefinition = {
  kinds: COUNTED_SYMPTOMS,
  isApplicable: tracksMenopause,
  sections: [
    ...COUNTED_SYMPTOMS.map(symptom =>
      defineSection(
        reader => readEpisodes(reader, symptom),
        (figure, scope) => createFigureSection(figure, EVENT_OPTIONS, scope),
      ),
    ),
    defineSection(
      reader => readSymptoms(reader, MENOPAUSE_SYMPTOMS),
      createSymptomsSection,
    ),
    defineSection(readBleedingWithGap, createBleedingSection),
    defineSection(
      reader =>
        Promise.all([readNights(reader), readEpisodes(reader, 'nightSweats')]),
      createSleepBesideSweatsSection,
    ),
  ],
  recordTables: [reader => loadSymptomTable(reader, MENOPAUSE_SYMPTOMS)],
};
