import {MINUTE_MS} from '../../../src/models/time';
import {moment, type Draft, type Generators} from '../draft';
import {
  drift,
  isDue,
  isWeekend,
  season,
  shape,
  type Daily,
  type Life,
} from '../life';
import {daysPregnant} from '../lifeStage';
import {awakeAt, drinksOn, isIll, lapses} from '../routine';

/** Kilograms above the weight at the anchor, pregnancy aside. */
function surplusKg(life: Life, day: number): number {
  return (
    -3.2 * shape(life, day) -
    0.4 * season(day) +
    0.35 * drift(life, 'weight', day, 24)
  );
}

function weightOn(life: Life, day: number): number {
  const weeks = (daysPregnant(life, day) ?? 0) / 7;
  const gainedKg = 0.16 * weeks + 0.33 * Math.max(0, weeks - 13);
  return life
    .dice('weight', day)
    .around(
      life.traits.weightKg +
        surplusKg(life, day) +
        gainedKg +
        (isWeekend(day - 1) ? 0.25 : 0),
      0.25,
    );
}

function fatPercentOn(life: Life, day: number): number {
  const {weightKg, heightCm, ageYears, sex} = life.traits;
  const usual =
    (1.2 * weightKg) / (heightCm / 100) ** 2 +
    0.2 * ageYears -
    (sex === 'male' ? 19 : 8);
  return life.dice('fat', day).around(usual + 0.55 * surplusKg(life, day), 0.3);
}

function weighIn(valueOn: Daily<number>): Daily<Draft[]> {
  return (life, day) =>
    lapses(life, 'scale', day, 0.4)
      ? []
      : [moment('Scale', awakeAt(life, day, 7), valueOn(life, day), 0.1)];
}

export const scale: Generators = {
  weight: weighIn(weightOn),
  bodyFat: weighIn(fatPercentOn),
  leanMass: weighIn(
    (life, day) => weightOn(life, day) * (1 - fatPercentOn(life, day) / 100),
  ),
  height: (life, day) =>
    day === life.firstDay || isDue(life, day, 365, 40)
      ? [moment('Health', awakeAt(life, day, 9), life.traits.heightCm)]
      : [],
  waist: (life, day) =>
    isDue(life, day, 14, 3) && daysPregnant(life, day) === undefined
      ? [
          moment(
            'Health',
            awakeAt(life, day, 7.1),
            life
              .dice('waist', day)
              .around(
                20 + 0.85 * life.traits.weightKg + surplusKg(life, day),
                0.3,
              ),
            0.5,
          ),
        ]
      : [],
};

/** Three days a fortnight, twice each morning and evening: enough for a home average. */
function pressure(topic: string, share: number): Daily<Draft[]> {
  return (life, day) => {
    if (![1, 2, 3].some(daysAgo => isDue(life, day, 14, daysAgo))) {
      return [];
    }
    const dice = life.dice(topic, day);
    const level = dice.around(
      98 +
        0.55 * life.traits.ageYears +
        surplusKg(life, day) +
        drinksOn(life, day - 1),
      2.5,
    );
    return [7.2, 21.2].flatMap(hour =>
      [0, 2].map(minutes =>
        moment(
          'Blood pressure cuff',
          awakeAt(life, day, hour) + minutes * MINUTE_MS,
          share * dice.around(level + (hour < 12 ? 3 : -1) - minutes, 2.5),
        ),
      ),
    );
  };
}

export const cuff: Generators = {
  systolic: pressure('systolic', 1),
  diastolic: pressure('diastolic', 0.64),
};

export const homeChecks: Generators = {
  temperature(life, day) {
    const dice = life.dice('temperature', day);
    const ill = isIll(life, day);
    return ill || isDue(life, day, 11, 4)
      ? [8, 19].map(hour =>
          moment(
            'Health',
            awakeAt(life, day, hour),
            dice.around(ill ? 37.9 : 36.5, 0.15) + hour / 80,
            0.1,
          ),
        )
      : [];
  },
  glucose(life, day) {
    const dice = life.dice('glucose', day);
    return isDue(life, day, 7, 2)
      ? [
          moment(
            'Health',
            awakeAt(life, day, 7.1),
            dice.around(5.1, 0.25),
            0.1,
          ),
          moment(
            'Health',
            awakeAt(life, day, 14.3),
            dice.around(6.5, 0.6),
            0.1,
          ),
        ]
      : [];
  },
  peakFlow: (life, day) =>
    isDue(life, day, 3, 1)
      ? [
          moment(
            'Health',
            awakeAt(life, day, 7.3),
            life
              .dice('peakFlow', day)
              .around(isIll(life, day) ? 385 : 440 + 10 * season(day), 12),
            5,
          ),
        ]
      : [],
  inhalerUse(life, day) {
    const dice = life.dice('inhaler', day);
    return isIll(life, day) ||
      isDue(life, day, 17, 3) ||
      dice.chance(0.06 - 0.04 * season(day))
      ? [moment('Health', awakeAt(life, day, dice.between(8, 20)), 2)]
      : [];
  },
};
