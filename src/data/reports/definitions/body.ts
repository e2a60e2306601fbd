import {TREND_WARM_UP_DAYS} from '../../../lib/body/weightTrend';
import {addDays} from '../../../lib/calendar/dates';
import {
  createWaistStats,
  createWeightSection,
  type WeightInput,
} from '../../../lib/reports/sections/weight';
import type {ReportStat} from '../../../models/report';
import {loadAboutYou} from '../../focus/aboutYou';
import {
  defineMetricSection,
  defineSection,
  LEVEL_OPTIONS,
  type ReportDefinition,
} from '../definition';
import type {ReportReader} from '../reader';
import {readIsPregnant} from '../sharedReads';

async function readWeight(reader: ReportReader): Promise<WeightInput> {
  const {from, to} = reader.historyRange;
  const [figure, {heightCm}, isPregnant] = await Promise.all([
    reader.readFigure('weight', {from: addDays(from, -TREND_WARM_UP_DAYS), to}),
    loadAboutYou(reader.core),
    readIsPregnant(reader),
  ]);
  return {figure, heightCm, isPregnant};
}

async function readWaistStats({
  core,
  readFigure,
  scope,
}: ReportReader): Promise<ReportStat[]> {
  const {heightCm} = await loadAboutYou(core);
  return createWaistStats(await readFigure('waist'), heightCm, scope);
}

export const WEIGHT = defineSection(readWeight, createWeightSection);

export const BODY_REPORT: ReportDefinition = {
  kinds: ['weight', 'bodyFat', 'leanMass', 'waist'],
  sections: [
    WEIGHT,
    defineMetricSection('bodyFat', LEVEL_OPTIONS),
    defineMetricSection('leanMass', LEVEL_OPTIONS),
    defineMetricSection(
      'waist',
      {style: 'line', stats: ['latest']},
      readWaistStats,
    ),
  ],
};
