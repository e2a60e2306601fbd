import {
  createInhalerStats,
  createPeakFlowStats,
} from '../../../lib/reports/sections/respiration';
import {
  defineMetricSection,
  EVENT_OPTIONS,
  LEVEL_OPTIONS,
  SPREAD_OPTIONS,
  type ReportDefinition,
} from '../definition';

export const BREATHING_RATE = defineMetricSection(
  'respiratoryRate',
  LEVEL_OPTIONS,
);
export const BLOOD_OXYGEN = defineMetricSection(
  'oxygenSaturation',
  SPREAD_OPTIONS,
);

export const RESPIRATION_REPORT: ReportDefinition = {
  kinds: [
    'respiratoryRate',
    'oxygenSaturation',
    'breathingDisturbances',
    'peakFlow',
    'inhalerUse',
  ],
  sections: [
    BREATHING_RATE,
    BLOOD_OXYGEN,
    defineMetricSection('breathingDisturbances', {
      style: 'bars',
      stats: ['highestDay', 'latest'],
    }),
    defineMetricSection(
      'peakFlow',
      SPREAD_OPTIONS,
      async ({readFigure, scope}) =>
        createPeakFlowStats(await readFigure('peakFlow'), scope),
    ),
    defineMetricSection(
      'inhalerUse',
      EVENT_OPTIONS,
      async ({readFigures, scope}) =>
        createInhalerStats(
          await readFigures(['inhalerUse', 'peakFlow']),
          scope,
        ),
    ),
  ],
};
