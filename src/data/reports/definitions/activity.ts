import {textOf} from '../../../i18n';
import {dayCount} from '../../../lib/calendar/ranges';
import {listCompleteDays} from '../../../lib/reports/dailyFigure';
import {
  createActivityBestsSection,
  createHourlySection,
} from '../../../lib/reports/sections/activity';
import {createWeekdaySection} from '../../../lib/reports/sections/weekdays';
import {
  defineMetricSection,
  defineSection,
  EVENT_OPTIONS,
  INTAKE_OPTIONS,
  MAX_INTRADAY_DAYS,
  TOTAL_OPTIONS,
  type ReportDefinition,
} from '../definition';
import {loadHourlySteps} from '../hourlySteps';
import type {ReportReader} from '../reader';

const SUMMED_METRICS = [
  'steps',
  'distance',
  'activeEnergy',
  'exercise',
  'floors',
] as const;

async function readHourlySteps(reader: ReportReader): Promise<number[][]> {
  const {core, scope, signal} = reader;
  if (dayCount(scope.range) > MAX_INTRADAY_DAYS) {
    return [];
  }
  const days = listCompleteDays(await reader.readFigure('steps'), scope);
  return loadHourlySteps(core, days, signal);
}

export const STEPS = defineMetricSection('steps', TOTAL_OPTIONS);
export const ACTIVE_ENERGY = defineMetricSection('activeEnergy', TOTAL_OPTIONS);

export const ACTIVITY_REPORT: ReportDefinition = {
  kinds: [...SUMMED_METRICS, 'standHours'],
  sections: [
    STEPS,
    defineSection(readHourlySteps, createHourlySection),
    defineSection(
      reader => reader.readFigure('steps'),
      (steps, scope) =>
        createWeekdaySection(
          steps,
          scope,
          dayCount(scope.range) > MAX_INTRADAY_DAYS
            ? textOf('reports')('activity.hoursLimit')
            : undefined,
        ),
    ),
    defineMetricSection('distance', TOTAL_OPTIONS),
    ACTIVE_ENERGY,
    defineMetricSection('exercise', {
      ...EVENT_OPTIONS,
      stats: ['highestDay', 'weeklyRate', 'weeklyGoal', 'goalMet'],
    }),
    defineMetricSection('floors', TOTAL_OPTIONS),
    defineMetricSection('standHours', INTAKE_OPTIONS),
    defineSection(
      reader => reader.readFigures(SUMMED_METRICS),
      createActivityBestsSection,
    ),
  ],
};
