import {
  createCadenceStats,
  createStairsSection,
} from '../../../lib/reports/sections/mobility';
import {
  defineMetricSection,
  defineSection,
  LEVEL_OPTIONS,
  type ReportDefinition,
} from '../definition';

const PACE = ['walkingSpeed', 'stepLength'] as const;
const BALANCE = [
  'walkingAsymmetry',
  'doubleSupport',
  'walkingSteadiness',
] as const;
const STAIRS = ['stairAscentSpeed', 'stairDescentSpeed'] as const;

export const MOBILITY_REPORT: ReportDefinition = {
  kinds: [...PACE, ...BALANCE, ...STAIRS, 'sixMinuteWalk'],
  sections: [
    defineMetricSection(
      'walkingSpeed',
      {style: 'line', stats: ['lowestDay', 'highestDay']},
      async ({readFigures, scope}) =>
        createCadenceStats(await readFigures(PACE), scope),
    ),
    defineMetricSection('stepLength', LEVEL_OPTIONS),
    ...BALANCE.map(metric => defineMetricSection(metric, LEVEL_OPTIONS)),
    defineSection(reader => reader.readFigures(STAIRS), createStairsSection),
    defineMetricSection('sixMinuteWalk', LEVEL_OPTIONS),
  ],
};
