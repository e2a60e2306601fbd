import {chunk} from '../../../src/lib/collections';
import {clamp} from '../../../src/lib/stats';
import {MINUTE_MS} from '../../../src/models/time';
import {moment, over, type Draft, type Generators} from '../draft';
import {drift, isDue, isWeekend, shape, type Daily} from '../life';
import {daysPregnant, warmth} from '../lifeStage';
import {slotsOn} from '../movement';
import {awakeAt, drinksOn, isIll, nightOf} from '../routine';
import {sessionsOn} from '../workouts/sessions';

/** `lean` is how much the figure moves when the person walks a tenth better. */
function gait(
  usual: number,
  lean: number,
  noise: number,
  perWeek: number,
): Daily<Draft[]> {
  return (life, day) => {
    const dice = life.dice(`gait-${usual}`, day);
    const form =
      0.3 * shape(life, day) +
      0.2 * drift(life, 'gait', day, 15) +
      (38 - life.traits.ageYears) / 25 -
      (daysPregnant(life, day) ?? 0) / 200;
    const length = perWeek === 1 ? Number(isDue(life, day, 7, 2)) : perWeek / 7;
    return Array.from({length}, () =>
      moment(
        'Phone',
        awakeAt(life, day, dice.between(7.5, 20)),
        Math.max(0, dice.around(usual + lean * form, noise)),
        0.01,
      ),
    );
  };
}

export const mobility: Generators = {
  walkingSpeed: gait(1.36, 0.13, 0.09, 42),
  stepLength: gait(72, 5, 3, 42),
  walkingAsymmetry: gait(1.8, -1, 1.4, 21),
  doubleSupport: gait(27.2, -1.5, 0.9, 42),
  stairAscentSpeed: gait(0.42, 0.04, 0.05, 14),
  stairDescentSpeed: gait(0.51, 0.05, 0.05, 14),
  walkingSteadiness: gait(90, 5, 1, 1),
  sixMinuteWalk: gait(480, 15, 3, 1),
};

function overnight(
  everyMin: number,
  levelOn: Daily<number>,
  noise: number,
  step: number,
): Daily<Draft[]> {
  return (life, day) => {
    const dice = life.dice(`overnight-${everyMin}`, day);
    const {start, end} = nightOf(life, day);
    const level = dice.around(levelOn(life, day), noise / 3);
    return Array.from(
      {length: Math.floor((end - start) / MINUTE_MS / everyMin)},
      (_, index) =>
        moment(
          'Watch',
          start + (index + 1) * everyMin * MINUTE_MS,
          clamp(dice.around(level, noise), 0, 100),
          step,
        ),
    );
  };
}

export const nightSensors: Generators = {
  respiratoryRate: overnight(
    10,
    (life, day) =>
      14.4 + 0.3 * drinksOn(life, day - 1) + (isIll(life, day) ? 1.8 : 0),
    0.8,
    0.5,
  ),
  oxygenSaturation: overnight(
    30,
    (life, day) => (isIll(life, day) ? 95.4 : 96.9),
    1,
    1,
  ),
  breathingDisturbances: (life, day) => [
    moment(
      'Watch',
      nightOf(life, day).end,
      (1.6 + 0.7 * drinksOn(life, day - 1)) *
        Math.exp(life.dice('breathing', day).around(0, 0.35)),
      0.1,
    ),
  ],
  wristTemperature: (life, day) => [
    moment(
      'Watch',
      nightOf(life, day).end,
      life
        .dice('wrist', day)
        .around(
          35.5 + 0.3 * warmth(life, day) + (isIll(life, day) ? 0.8 : 0),
          0.1,
        ),
      0.01,
    ),
  ],
};

export const ambient: Generators = {
  surroundingSound(life, day) {
    const dice = life.dice('noise', day);
    return chunk(slotsOn(life, day), 3).map(slots => {
      const {start, state, steps} = slots[0];
      const usual = state === 'inBed' ? 36 : 55 + Math.min(16, steps / 25);
      return over(
        'Watch',
        {start, end: slots[slots.length - 1].end},
        dice.around(usual, 3.5),
        0.1,
      );
    });
  },
};

export const headphones: Generators = {
  headphoneSound(life, day) {
    const dice = life.dice('headphones', day);
    const atDesk = (isWeekend(day) ? [] : [8.2, 14.5])
      .filter(() => dice.chance(0.75))
      .map(hour => {
        const start = awakeAt(life, day, dice.around(hour, 0.15));
        return over(
          'Phone',
          {start, end: start + dice.whole(25, 80) * MINUTE_MS},
          dice.around(73, 4),
          0.1,
        );
      });
    const running = sessionsOn(life, day).filter(
      session => session.habit.sport === 'run',
    );
    return [
      ...atDesk,
      ...running.map(session =>
        over('Phone', session, dice.around(83, 2), 0.1),
      ),
    ];
  },
};
