import {
  FLOW,
  INTENSITY,
  MUCUS,
  OVULATION_RESULT,
  PREGNANCY_RESULT,
} from '../../../src/models/categories';
import {moment, over, type Draft, type Generators} from '../draft';
import {drift, type Daily} from '../life';
import {
  cycleDayOf,
  daysPregnant,
  PREGNANCY_DAYS,
  warmth,
  type CycleDay,
} from '../lifeStage';
import {awakeAt, nightOf, sweatsOn} from '../routine';
import {symptom} from './care';

const FLOW_BY_DAY = [
  FLOW.medium,
  FLOW.heavy,
  FLOW.medium,
  FLOW.light,
  FLOW.light,
  FLOW.light,
];
/** From five days before ovulation. */
const MUCUS_BY_DAY = [
  MUCUS.sticky,
  MUCUS.creamy,
  MUCUS.creamy,
  MUCUS.watery,
  MUCUS.eggWhite,
  MUCUS.eggWhite,
  MUCUS.sticky,
  MUCUS.dry,
];
/** From three days before ovulation. */
const TESTS_BY_DAY = [
  OVULATION_RESULT.negative,
  OVULATION_RESULT.high,
  OVULATION_RESULT.positive,
];
const POSITIVE_TEST_DAY = 33;

function byCycleDay(
  codeOf: (cycle: CycleDay) => number | undefined,
): Daily<Draft[]> {
  return (life, day) => {
    const cycle = cycleDayOf(life, day);
    const code = cycle && codeOf(cycle);
    return code === undefined
      ? []
      : [moment('Health', awakeAt(life, day, 8.2), code)];
  };
}

/** Makes symptoms that are likely while some count runs from `first` to `last`. */
function symptomsBy(
  countOn: Daily<number>,
): (
  topic: string,
  first: number,
  last: number,
  chance: number,
) => Daily<Draft[]> {
  return (topic, first, last, chance) =>
    symptom(topic, (life, day) => {
      const count = countOn(life, day);
      return count >= first && count <= last ? chance : 0;
    });
}

const cycleSymptom = symptomsBy(
  (life, day) => cycleDayOf(life, day)?.index ?? -1,
);
const pregnancySymptom = symptomsBy(
  (life, day) => (daysPregnant(life, day) ?? 0) / 7,
);

const flow = byCycleDay(({index, periodDays}) =>
  index < periodDays ? FLOW_BY_DAY[index] : undefined,
);

export const periods: Generators = {
  menstrualFlow: (life, day) =>
    flow(life, day).map(draft => ({
      ...draft,
      detail: {cycleStart: cycleDayOf(life, day)?.index === 0},
    })),
  menstrualPeriod(life, day) {
    const cycle = cycleDayOf(life, day);
    return cycle?.index === 0
      ? [
          over(
            'Health',
            {
              start: life.at(day, 8 * 60),
              end: life.at(day + cycle.periodDays - 1, 20 * 60),
            },
            1,
          ),
        ]
      : [];
  },
  abdominalCramps: cycleSymptom('cramps', 0, 1, 0.8),
  lowerBackPain: cycleSymptom('back', 0, 2, 0.25),
  bloating: cycleSymptom('bloating', 25, 30, 0.45),
  breastPain: cycleSymptom('breasts', 23, 28, 0.25),
};

export const fertility: Generators = {
  cervicalMucus: byCycleDay(
    ({sinceOvulation = Infinity}) => MUCUS_BY_DAY[sinceOvulation + 5],
  ),
  ovulationTest: byCycleDay(
    ({sinceOvulation = Infinity}) => TESTS_BY_DAY[sinceOvulation + 3],
  ),
  spotting: byCycleDay(({sinceOvulation, periodDays}) =>
    sinceOvulation === 0 && periodDays === 6 ? 1 : undefined,
  ),
  basalTemperature: (life, day) =>
    cycleDayOf(life, day)
      ? [
          moment(
            'Health',
            nightOf(life, day).end,
            life
              .dice('basal', day)
              .around(36.35 + 0.35 * warmth(life, day), 0.06),
            0.01,
          ),
        ]
      : [],
  acne: cycleSymptom('acne', 24, 30, 0.2),
};

export const pregnancy: Generators = {
  pregnancy: (life, day) =>
    daysPregnant(life, day) === 0
      ? [
          over(
            'Health',
            {start: life.at(day, 0), end: life.at(day + PREGNANCY_DAYS, 0)},
            0,
          ),
        ]
      : [],
  pregnancyTest: (life, day) =>
    daysPregnant(life, day) === POSITIVE_TEST_DAY
      ? [moment('Health', awakeAt(life, day, 7), PREGNANCY_RESULT.positive)]
      : [],
  nausea: pregnancySymptom('nausea', 6, 14, 0.65),
  fatigue: pregnancySymptom('weary', 5, 16, 0.45),
  heartburn: pregnancySymptom('heartburn', 18, 40, 0.35),
  lowerBackPain: pregnancySymptom('back', 19, 40, 0.35),
};

export const menopause: Generators = {
  hotFlashes(life, day) {
    const dice = life.dice('flushes', day);
    const length = Math.round(
      dice.around(1.2 + 1.2 * drift(life, 'flushes', day, 30), 1.3),
    );
    return Array.from({length}, () =>
      moment(
        'Health',
        awakeAt(life, day, dice.between(8, 22)),
        INTENSITY.mild + dice.pick([0, 0, 0, 1, 1, 2]),
      ),
    );
  },
  nightSweats(life, day) {
    const sweats = sweatsOn(life, day);
    return sweats > 0
      ? [moment('Health', nightOf(life, day).end, INTENSITY.mild + sweats - 1)]
      : [];
  },
  memoryLapse: symptom('memory', () => 0.07),
  fatigue: symptom('weary', (life, day) => 0.2 * sweatsOn(life, day)),
  vaginalDryness: symptom('dryness', () => 0.05),
};
