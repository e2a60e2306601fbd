import {MINUTE_MS, type Instant} from '../../../src/models/time';
import {moment, type Draft, type Generators} from '../draft';
import {drift, isDue, season, shape, type Daily, type Life} from '../life';
import {stepsOn} from '../movement';
import {awakeAt, coffeesOn, drinksOn, lapses, tagOn} from '../routine';
import {sessionsOn} from '../workouts/sessions';

type Dish = readonly [
  name: string,
  proteinG: number,
  carbohydratesG: number,
  fatG: number,
  fibreG: number,
  sugarG: number,
  sodiumMg: number,
];

const MENU: readonly {hour: number; dishes: readonly Dish[]}[] = [
  {
    hour: 7.6,
    dishes: [
      ['Porridge with berries', 14, 62, 10, 9, 18, 120],
      ['Eggs on toast', 23, 36, 20, 5, 4, 620],
      ['Yoghurt and granola', 19, 52, 14, 5, 24, 140],
    ],
  },
  {
    hour: 12.8,
    dishes: [
      ['Chicken salad wrap', 36, 58, 22, 6, 7, 940],
      ['Lentil soup and bread', 26, 84, 14, 15, 9, 980],
      ['Tuna rice bowl', 35, 76, 16, 5, 8, 790],
      ['Falafel and hummus', 20, 72, 28, 13, 7, 860],
    ],
  },
  {
    hour: 15.8,
    dishes: [
      ['Apple and almonds', 6, 26, 15, 7, 19, 5],
      ['Flapjack', 4, 38, 14, 3, 21, 130],
      ['Cheese and oatcakes', 11, 20, 16, 3, 1, 390],
    ],
  },
  {
    hour: 19.3,
    dishes: [
      ['Salmon with potatoes', 40, 60, 30, 8, 6, 560],
      ['Vegetable curry and rice', 20, 104, 24, 12, 14, 920],
      ['Spaghetti bolognese', 38, 90, 24, 7, 13, 880],
      ['Tofu stir-fry', 30, 78, 22, 9, 12, 1150],
      ['Pizza', 34, 108, 34, 6, 11, 1650],
    ],
  },
];

const SENSOR_EVERY_MIN = 5;
const SENSOR_LASTS_DAYS = 14;
const GLUCOSE_PEAK_MIN = 55;

interface Meal {
  eatenAt: Instant;
  dish: Dish;
  portion: number;
}

function mealsOn(life: Life, day: number): Meal[] {
  const dice = life.dice('meals', day);
  const appetite =
    0.4 +
    life.traits.weightKg / 130 +
    Math.max(0, life.traits.cardioFitness - 35) / 45;
  return (tagOn(life, day) === 'fasting' ? MENU.slice(-1) : MENU).map(
    ({hour, dishes}) => ({
      eatenAt: awakeAt(life, day, dice.around(hour, 0.15)),
      dish: dice.pick(dishes),
      portion: dice.around(appetite, 0.12),
    }),
  );
}

function nutrient(
  amountIn: (dish: Dish) => number,
  step = 0.1,
): Daily<Draft[]> {
  return (life, day) =>
    lapses(life, 'diary', day, 0.1)
      ? []
      : mealsOn(life, day).map(({eatenAt, dish, portion}) => ({
          ...moment('Food diary', eatenAt, amountIn(dish) * portion, step),
          detail: {name: dish[0]},
        }));
}

export const meals: Generators = {
  dietaryEnergy: nutrient(
    ([, protein, carbohydrates, fat]) =>
      4 * (protein + carbohydrates) + 9 * fat,
    1,
  ),
  protein: nutrient(dish => dish[1]),
  carbohydrates: nutrient(dish => dish[2]),
  fat: nutrient(dish => dish[3]),
  fibre: nutrient(dish => dish[4]),
  sugar: nutrient(dish => dish[5]),
  sodium: nutrient(dish => dish[6], 1),
};

export const drinks: Generators = {
  water(life, day) {
    const dice = life.dice('water', day);
    const glasses = [7.2, 9.5, 11, 13, 15.4, 17, 19.4, 21]
      .filter(
        (_, index) => index === 0 || dice.chance(0.76 + 0.08 * season(day)),
      )
      .map(hour =>
        moment(
          'Food diary',
          awakeAt(life, day, hour + dice.between(0, 0.4)),
          dice.pick([200, 250, 250, 330, 500]),
        ),
      );
    return lapses(life, 'diary', day, 0.1)
      ? []
      : [
          ...glasses,
          ...sessionsOn(life, day).map(({end}) =>
            moment('Food diary', end + 5 * MINUTE_MS, 330),
          ),
        ];
  },
  caffeine: (life, day) =>
    coffeesOn(life, day).map(({name, hour, caffeineMg}) => ({
      ...moment('Food diary', awakeAt(life, day, hour), caffeineMg),
      detail: {name},
    })),
  alcohol(life, day) {
    const detail = {name: life.dice('tipple', day).pick(['Wine', 'Beer'])};
    return Array.from({length: drinksOn(life, day)}, (_, index) => ({
      ...moment('Food diary', awakeAt(life, day, 19.5 + 0.9 * index), 1),
      detail,
    }));
  },
};

/** Each meal raises a bump that follows its carbohydrates, and an active day lowers the whole curve. */
function sensorGlucose(life: Life, day: number): Draft[] {
  const dice = life.dice('sensor', day);
  const {start, end} = life.spanOf(day);
  const eaten = mealsOn(life, day);
  const response =
    0.047 *
    dice.around(1, 0.1) *
    (life.traits.steps / stepsOn(life, day)) ** 0.6;
  const warmUp = isDue(life, day, SENSOR_LASTS_DAYS, 9)
    ? life.at(day, 10 * 60)
    : Infinity;
  const [today, tomorrow] = [day, day + 1].map(
    each => 6 - 0.6 * shape(life, each) + 0.5 * drift(life, 'sensor', each, 3),
  );
  const dip = dice.chance(0.1) ? 2.6 : 0.5;
  const drafts: Draft[] = [];
  let noise = 0;
  for (let time = start; time < end; time += SENSOR_EVERY_MIN * MINUTE_MS) {
    const share = (time - start) / (end - start);
    noise = 0.9 * noise + dice.between(-0.17, 0.17);
    let level =
      today +
      (tomorrow - today) * share +
      noise -
      dip * Math.exp(-((share * 24 - 3.2) ** 2));
    for (const {eatenAt, dish, portion} of eaten) {
      const age = Math.max(0, time - eatenAt) / MINUTE_MS / GLUCOSE_PEAK_MIN;
      level += response * dish[2] * portion * (age * Math.exp(1 - age)) ** 2;
    }
    if (time < warmUp || time > warmUp + 60 * MINUTE_MS) {
      drafts.push(moment('Glucose sensor', time, level, 0.1));
    }
  }
  return drafts;
}

export const glucoseSensor: Generators = {glucose: sensorGlucose};
