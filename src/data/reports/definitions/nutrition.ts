import {textOf} from '../../../i18n';
import {addDays} from '../../../lib/calendar/dates';
import {dayCount} from '../../../lib/calendar/ranges';
import {
  createFoodGoalSection,
  createFoodGroupSection,
} from '../../../lib/meals/reportSections';
import {
  createBedtimeCaffeineStat,
  createMacronutrientSection,
} from '../../../lib/reports/sections/nutrition';
import {createReadingsReducer} from '../../../lib/reports/readingReducers';
import {createMissingStat} from '../../../lib/reports/statBlocks';
import {SLEEP_DAYS} from '../../../lib/sleep/sleepDays';
import {MACRONUTRIENTS} from '../../../models/meal';
import type {ReportStat} from '../../../models/report';
import {loadFoodGoalCards} from '../../meals/foodGoals';
import {loadServingDays} from '../../meals/meals';
import {
  defineMetricSection,
  defineSection,
  EVENT_OPTIONS,
  INTAKE_OPTIONS,
  MAX_INTRADAY_DAYS,
  type ReportDefinition,
} from '../definition';
import type {ReportReader} from '../reader';
import {readIsPregnant} from '../sharedReads';

const MACRONUTRIENT_IDS = MACRONUTRIENTS.map(({id}) => id);

/** Hidden in pregnancy, where caffeine's half-life is far longer than the estimate assumes. */
async function readBedtimeCaffeine(
  reader: ReportReader,
): Promise<ReportStat | undefined> {
  const {core, scope, signal} = reader;
  const {range} = scope;
  if (await readIsPregnant(reader)) {
    return undefined;
  }
  if (dayCount(range) > MAX_INTRADAY_DAYS) {
    const t = textOf('reports');
    return createMissingStat(
      t('nutrition.caffeineLeft'),
      t('nutrition.caffeineLimit'),
    );
  }
  const [doses, nights] = await Promise.all([
    core.health.reduce(
      createReadingsReducer('caffeine'),
      {...range, from: addDays(range.from, -1)},
      {signal},
    ),
    core.health.reduce(SLEEP_DAYS, range, {signal}),
  ]);
  return createBedtimeCaffeineStat(
    doses.days,
    [...nights.days.values()],
    scope,
  );
}

const MACRONUTRIENT_SECTION = defineSection(
  reader => reader.readFigures(MACRONUTRIENT_IDS),
  createMacronutrientSection,
);
const ENERGY = defineMetricSection('dietaryEnergy', INTAKE_OPTIONS);
const SUGAR = defineMetricSection('sugar', INTAKE_OPTIONS);
const FIBRE = defineMetricSection('fibre', INTAKE_OPTIONS);
const ALCOHOL = defineMetricSection('alcohol', EVENT_OPTIONS);
const CAFFEINE = defineMetricSection(
  'caffeine',
  INTAKE_OPTIONS,
  async reader => [await readBedtimeCaffeine(reader)],
);

export const NUTRITION_REPORT: ReportDefinition = {
  kinds: [
    'dietaryEnergy',
    ...MACRONUTRIENT_IDS,
    'water',
    'fibre',
    'sugar',
    'sodium',
    'caffeine',
    'alcohol',
  ],
  sections: [
    ENERGY,
    MACRONUTRIENT_SECTION,
    defineSection(({core}) => loadServingDays(core), createFoodGroupSection),
    defineSection(({core}) => loadFoodGoalCards(core), createFoodGoalSection),
    defineMetricSection('water', INTAKE_OPTIONS),
    FIBRE,
    SUGAR,
    defineMetricSection('sodium', INTAKE_OPTIONS),
    CAFFEINE,
    ALCOHOL,
  ],
  leadsByFocus: {
    glucose: [ENERGY, MACRONUTRIENT_SECTION, SUGAR, FIBRE],
    sleep: [ENERGY, CAFFEINE, ALCOHOL],
  },
};
