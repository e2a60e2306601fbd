import {createStairsSection} from '../../../lib/reports/sections/stairs';
import {
  defineMetricSection,
  defineSection,
  LEVEL_OPTIONS,
  type ReportDefinition,
} from '../definition';

const GAIT = [
  'walkingSpeed',
  'stepLength',
  'walkingAsymmetry',
  'doubleSupport',
  'walkingSteadiness',
] as const;
const STAIRS = ['stairAscentSpeed', 'stairDescentSpeed'] as const;

export const MOBILITY_REPORT: ReportDefinition = {
  kinds: [...GAIT, ...STAIRS, 'sixMinuteWalk'],
  sections: [
    ...GAIT.map(metric => defineMetricSection(metric, LEVEL_OPTIONS)),
    defineSection(
      reader => Promise.all(STAIRS.map(metric => reader.readFigure(metric))),
      createStairsSection,
    ),
    defineMetricSection('sixMinuteWalk', LEVEL_OPTIONS),
  ],
};
